import { StarterForm } from '../../../components/priceList/StarterForm';
import { SettingsScreen } from '../../../components/settings/SettingsScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { QueryView } from '../../../components/ui/QueryView';
import { usePriceList } from '../../../hooks/usePriceList';

const TITLE = 'Common services';

export default function CommonServicesScreen() {
  return (
    <AccessGuard section="settings">
      <StarterFormLoader />
    </AccessGuard>
  );
}

function StarterFormLoader() {
  const priceListQuery = usePriceList();
  if (priceListQuery.data) return <StarterForm title={TITLE} services={priceListQuery.data} />;
  return (
    <SettingsScreen title={TITLE}>
      <QueryView query={priceListQuery} />
    </SettingsScreen>
  );
}
