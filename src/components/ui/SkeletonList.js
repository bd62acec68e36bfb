import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

/** @param {{count?: number}} props */
export function SkeletonList({ count = 5 }) {
  return (
    <Column accessible accessibilityRole="progressbar" accessibilityLabel="Loading" gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} padding="md">
          <Row gap="md">
            <Skeleton width={52} height={52} shape="control" />
            <Column flex gap="sm">
              <Skeleton width="75%" />
              <Skeleton width="50%" height={12} />
            </Column>
            <Skeleton width={60} height={24} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
