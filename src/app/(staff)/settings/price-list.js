import { PriceList } from '../../../components/priceList/PriceList';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function PriceListScreen() {
  return (
    <AccessGuard section="settings">
      <PriceList />
    </AccessGuard>
  );
}
