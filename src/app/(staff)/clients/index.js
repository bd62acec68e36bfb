import { ClientList } from '../../../components/clients/ClientList';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function ClientsScreen() {
  return (
    <AccessGuard section="clients">
      <ClientList />
    </AccessGuard>
  );
}
