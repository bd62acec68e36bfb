import { ClientPicker } from '../clients/ClientPicker';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function ClientStep({ title = 'New order', onSelect, onBack }) {
  return (
    <Screen scroll={false} header={<ScreenHeader title={title} onBack={onBack} />}>
      <ConnectionBanner />
      <ClientPicker onSelect={onSelect} />
    </Screen>
  );
}
