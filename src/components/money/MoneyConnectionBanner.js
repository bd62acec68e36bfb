import { ConnectionBanner } from '../shell/ConnectionBanner';

export function MoneyConnectionBanner() {
  return <ConnectionBanner showsQueue message="Figures may be out of date" />;
}
