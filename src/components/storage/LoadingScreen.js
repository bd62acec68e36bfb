import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** The skeleton or error of a query that has no data yet. */
export function LoadingScreen({ title, query }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}
