import { Skeleton } from '../ui/Skeleton';
import { SkeletonList } from '../ui/SkeletonList';

export function HomeSkeleton() {
  return (
    <>
      <Skeleton height={104} shape="card" />
      <Skeleton width="45%" height={22} />
      <Skeleton height={70} shape="control" />
      <Skeleton width="45%" height={22} />
      <SkeletonList count={3} />
    </>
  );
}
