import { Column } from '../ui/Column';
import { EmptyView } from '../ui/EmptyView';
import { Screen } from '../ui/Screen';

export function FallbackScreen(emptyViewProps) {
  return (
    <Screen>
      <Column flex justify="center">
        <EmptyView {...emptyViewProps} />
      </Column>
    </Screen>
  );
}
