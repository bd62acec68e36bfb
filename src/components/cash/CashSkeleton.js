import { Skeleton } from '../ui/Skeleton';
import { SkeletonList } from '../ui/SkeletonList';

export function CashSkeleton() {
  return (
    <>
      <Skeleton height={104} shape="card" />
      <SkeletonList count={4} />
    </>
  );
}
