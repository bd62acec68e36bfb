import { useMutation } from '@tanstack/react-query';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { postInvite } from '../../services/api/invites';
import { getErrorMessage } from '../../utils/errors';
import { formatInviteMessage, formatInviteValidity } from '../invites/inviteText';
import { JoinCodeCard } from '../invites/JoinCodeCard';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';

/** Reopening the sheet shows the same code for as long as the profile stays open. */
export function InviteSheet({ visible, onClose, client }) {
  const mutation = useMutation({
    mutationFn: () => postInvite({ role: 'client', clientId: client.id }),
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Invite to the app"
      subtitle={`A personal code links ${client.name} to this profile, with its orders and points.`}
    >
      {mutation.data ? (
        <PersonalCode invite={mutation.data} />
      ) : (
        <CodeRequest mutation={mutation} />
      )}
    </Sheet>
  );
}

function PersonalCode({ invite }) {
  const { company } = useSession();
  return (
    <JoinCodeCard
      code={invite.code}
      caption={formatInviteValidity(invite)}
      shareMessage={formatInviteMessage(company?.name, invite)}
    />
  );
}

function CodeRequest({ mutation }) {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? null : <Banner icon="cloud-offline-outline" title="A code needs a connection" />}
      {mutation.error ? <Banner tone="danger" title={getErrorMessage(mutation.error)} /> : null}
      <ActionButton
        icon="key-outline"
        label="Create personal code"
        disabled={!isOnline}
        loading={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );
}
