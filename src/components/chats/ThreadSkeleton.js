import { Column } from '../ui/Column';
import { Skeleton } from '../ui/Skeleton';

const BUBBLE_WIDTHS = ['62%', '48%', '74%', '56%', '40%'];

export function ThreadSkeleton() {
  return (
    <Column accessible accessibilityRole="progressbar" accessibilityLabel="Loading" gap="md">
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton width={width} height={54} shape="card" />
        </Column>
      ))}
    </Column>
  );
}
