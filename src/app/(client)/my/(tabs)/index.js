import { ClientHome } from '../../../../components/clientApp/ClientHome';
import { ClientTabScreen } from '../../../../components/clientApp/ClientTabScreen';
import { HeroSkeleton } from '../../../../components/clientApp/HeroSkeleton';
import { QueryView } from '../../../../components/ui/QueryView';
import { useClientHome } from '../../../../hooks/useClientHome';
import { useSession } from '../../../../hooks/useSession';
import { getFirstName } from '../../../../utils/names';

export default function ClientHomeScreen() {
  const { user } = useSession();
  const query = useClientHome();
  if (!user) return null;

  return (
    <ClientTabScreen title={`Hello, ${getFirstName(user.name)}`} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {(home) => <ClientHome home={home} />}
      </QueryView>
    </ClientTabScreen>
  );
}
