import { router } from 'expo-router';

import { ProfileSection } from '../../components/account/ProfileSection';
import { SignOutRow } from '../../components/account/SignOutRow';
import { WorkshopsSection } from '../../components/account/WorkshopsSection';
import { SettingsScreen } from '../../components/settings/SettingsScreen';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { useMemberships } from '../../hooks/useMemberships';
import { useSession } from '../../hooks/useSession';
import { refreshProfile } from '../../services/session';

export default function AccountScreen() {
  const { account, user } = useSession();
  const membershipsQuery = useMemberships();
  if (!account) return null;

  return (
    <SettingsScreen
      title="Account"
      onRefresh={() => Promise.all([refreshProfile(), membershipsQuery.refetch()])}
    >
      <ProfileSection account={account} user={user} />
      <WorkshopsSection membershipsQuery={membershipsQuery} />
      <ListCard>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          color="danger"
          onPress={() => router.navigate('/account/delete')}
        />
      </ListCard>
    </SettingsScreen>
  );
}
