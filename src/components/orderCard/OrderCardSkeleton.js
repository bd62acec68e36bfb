import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Skeleton } from '../ui/Skeleton';

export function OrderCardSkeleton() {
  return (
    <Column accessible accessibilityRole="progressbar" accessibilityLabel="Loading" gap="md">
      <Card gap="md">
        <Skeleton width="55%" height={24} />
        <Skeleton width="80%" />
        <Skeleton height={6} />
        <Skeleton width="35%" />
      </Card>
      <Skeleton height={56} shape="control" />
      <Card gap="lg">
        <Skeleton width="30%" height={20} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
    </Column>
  );
}
