import { useLocalSearchParams } from 'expo-router';

import { ClientStatement } from '../../../../components/money/ClientStatement';
import { AccessGuard } from '../../../../components/shell/AccessGuard';

export default function ClientStatementScreen() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="money" managersOnly>
      <ClientStatement key={id} clientId={id} />
    </AccessGuard>
  );
}
