import { ClientPicker } from '../clients/ClientPicker';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function ClientStep({ onSelect, onBack }) {
  return (
    <Screen scroll={false} header={<ScreenHeader title="New order" onBack={onBack} />}>
      <ConnectionBanner />
      <ClientPicker onSelect={onSelect} />
    </Screen>
  );
}
