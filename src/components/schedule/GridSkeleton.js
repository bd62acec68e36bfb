import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

const BLOCK_WIDTHS = ['100%', '35%', '70%', '50%'];

export function GridSkeleton() {
  return (
    <Column accessible accessibilityRole="progressbar" accessibilityLabel="Loading" gap="md">
      {BLOCK_WIDTHS.map((width) => (
        <Row key={width} gap="lg" align="flex-start">
          <Skeleton width={38} height={14} />
          <Column flex>
            <Skeleton width={width} height={76} shape="control" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
