import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../hooks/useSession';
import { formatAssignment } from '../employees/employeeText';
import { SettingsScreen } from '../settings/SettingsScreen';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import { formatInviteMessage, formatInviteValidity } from './inviteText';
import { JoinCodeCard } from './JoinCodeCard';

export function InviteResult({ invite, onRestart }) {
  const { share } = useAdapters();
  const { company, branches } = useSession();

  return (
    <SettingsScreen
      title="Invite code"
      action={{
        label: 'Share invite',
        icon: 'share-outline',
        disabled: false,
        onPress: () => share.shareText(formatInviteMessage(company.name, invite)),
      }}
    >
      <JoinCodeCard
        code={invite.code}
        caption={`They sign in, tap “Join with a code” and enter this. ${formatInviteValidity(invite)}`}
      >
        <Column align="center" gap="md">
          <IconCircle icon="key-outline" size={64} color="accent" fill="primaryTint" />
          <Typography variant="bodyStrong" align="center">
            {formatAssignment(invite, branches)}
          </Typography>
        </Column>
      </JoinCodeCard>
      <TextButton label="Invite someone else" onPress={onRestart} />
    </SettingsScreen>
  );
}
