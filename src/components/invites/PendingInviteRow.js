import { useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { formatAssignment } from '../employees/employeeText';
import { ActionSheet } from '../ui/ActionSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { formatInviteExpiry, formatInviteMessage } from './inviteText';

export function PendingInviteRow({ invite, onRevoke }) {
  const { share } = useAdapters();
  const { company, branches } = useSession();
  const isOnline = useIsOnline();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const shareMessage = formatInviteMessage(company?.name, invite);
  const actions = [
    { label: 'Share invite', icon: 'share-outline', onPress: () => share.shareText(shareMessage) },
    {
      label: 'Revoke invite',
      subtitle: isOnline ? undefined : 'Needs a connection',
      icon: 'close-circle-outline',
      danger: true,
      disabled: !isOnline,
      onPress: onRevoke,
    },
  ];

  return (
    <>
      <ListRow
        icon="mail-outline"
        title={invite.code}
        subtitle={`${formatAssignment(invite, branches)}\nUntil ${formatInviteExpiry(invite)}`}
        trailing={<Icon name="ellipsis-horizontal" size={18} color="mutedText" />}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={`Invite ${invite.code}`}
        actions={actions}
      />
    </>
  );
}
