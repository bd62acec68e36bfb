import { router, useLocalSearchParams } from 'expo-router';

import { MoneyOverview } from '../../../components/money/MoneyOverview';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function MoneyScreen() {
  const { tab } = useLocalSearchParams();
  return (
    <AccessGuard section="money">
      <MoneyOverview requestedTab={tab} onChangeTab={(value) => router.setParams({ tab: value })} />
    </AccessGuard>
  );
}
