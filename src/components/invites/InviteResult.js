import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { ROLE_LABELS } from '../../constants/roles';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';
import { formatDateTime, toOffsetIsoString } from '../../utils/dates';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';

export function InviteResult({ invite, onRestart }) {
  const { share } = useAdapters();
  const { company, branches } = useSession();
  const branchNames = branches
    .filter(({ id }) => invite.branchIds.includes(id))
    .map(({ name }) => name);
  const expiryDate = new Date(invite.expiresAt);
  const localExpiry = toOffsetIsoString(expiryDate, -expiryDate.getTimezoneOffset());
  const validityText = `It works once, until ${formatDateTime(localExpiry)}.`;

  async function copyCode() {
    await setStringAsync(invite.code);
    showToast('Code copied');
  }

  function shareInvite() {
    return share.shareText(
      `Join ${company.name} on Rimsmith: sign in, tap “Join with a code” and enter ${invite.code}. ${validityText}`,
    );
  }

  return (
    <SettingsScreen
      title="Invite code"
      action={{
        label: 'Share invite',
        icon: 'share-outline',
        disabled: false,
        onPress: shareInvite,
      }}
    >
      <Card padding="xxl" gap="lg">
        <Column align="center" gap="md">
          <IconCircle icon="key-outline" size={64} color="accent" fill="primaryTint" />
          <Typography variant="bodyStrong" align="center">
            {ROLE_LABELS[invite.role]} · {branchNames.join(', ')}
          </Typography>
        </Column>
        <Typography
          fit
          selectable
          variant="display"
          align="center"
          testID="invite-code"
          style={styles.code}
        >
          {invite.code}
        </Typography>
        <Typography color="mutedText" align="center">
          They sign in, tap “Join with a code” and enter this. {validityText}
        </Typography>
        <ActionButton
          variant="secondary"
          icon="copy-outline"
          label="Copy code"
          onPress={copyCode}
        />
      </Card>
      <TextButton label="Invite someone else" onPress={onRestart} />
    </SettingsScreen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
