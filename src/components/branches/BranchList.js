import { router } from 'expo-router';

import { useSession } from '../../hooks/useSession';
import { refreshProfile } from '../../services/session';
import { formatCount } from '../../utils/plural';
import { LinkRow } from '../settings/LinkRow';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ListCard } from '../ui/ListCard';
import { formatOpenDays } from './branchText';

function formatBranchSummary({ address, openHours, workstations }) {
  const capacity = `${formatOpenDays(openHours)} · ${formatCount(workstations, 'workstation')}`;
  return `${address ?? 'No address yet'}\n${capacity}`;
}

export function BranchList() {
  const { branches } = useSession();
  return (
    <SettingsScreen
      title="Branches"
      onRefresh={refreshProfile}
      action={{
        label: 'Add branch',
        icon: 'add',
        onPress: () => router.navigate('/settings/branches/new'),
      }}
    >
      <ListCard>
        {branches.map((branch) => (
          <LinkRow
            key={branch.id}
            title={branch.name}
            subtitle={formatBranchSummary(branch)}
            icon="location-outline"
            href={`/settings/branches/${branch.id}`}
          />
        ))}
      </ListCard>
    </SettingsScreen>
  );
}
