import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** The skeleton or error of a query that has no data yet. */
export function LoadingScreen({ title, query }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}
