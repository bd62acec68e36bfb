import { CONTROL_HEIGHT } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonList } from '../ui/SkeletonList';

export function HeroSkeleton() {
  return (
    <>
      <Card padding="md" gap="md">
        <Skeleton height={190} shape="control" />
        <Skeleton width="60%" height={20} />
        <Skeleton height={6} />
        <Skeleton width="80%" />
      </Card>
      <Skeleton height={CONTROL_HEIGHT} shape="control" />
      <SkeletonList count={2} />
    </>
  );
}
