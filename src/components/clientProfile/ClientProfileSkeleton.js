import { Skeleton } from '../ui/Skeleton';
import { SkeletonList } from '../ui/SkeletonList';

export function ClientProfileSkeleton() {
  return (
    <>
      <Skeleton height={104} shape="card" />
      <Skeleton height={64} shape="card" />
      <Skeleton height={104} shape="card" />
      <SkeletonList count={3} />
    </>
  );
}
