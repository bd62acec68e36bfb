import { Column } from '../ui/Column';
import { Skeleton } from '../ui/Skeleton';

export function MediaSkeleton() {
  return (
    <Column accessible accessibilityRole="progressbar" accessibilityLabel="Loading">
      <Skeleton height={360} shape="control" />
    </Column>
  );
}
