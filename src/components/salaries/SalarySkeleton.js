import { Column } from '../ui/Column';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonList } from '../ui/SkeletonList';

export function SalarySkeleton() {
  return (
    <Column gap="md">
      <Skeleton height={88} shape="card" />
      <Skeleton height={240} shape="card" />
      <SkeletonList count={2} />
    </Column>
  );
}
