import { useJoinableCall } from '../../hooks/useJoinableCall';
import { joinCall } from '../../services/calls';
import { MAX_CALL_PARTICIPANTS } from '../../utils/calls';
import { getFirstName } from '../../utils/names';
import { Banner } from '../ui/Banner';

export function JoinCallBanner({ chatId }) {
  const call = useJoinableCall(chatId);
  if (!call) return null;

  const participants = call.participants.filter(({ state }) => state === 'joined');
  const isFull = participants.length >= MAX_CALL_PARTICIPANTS;
  return (
    <Banner
      tone="success"
      icon={call.isVideo ? 'videocam' : 'call'}
      title={isFull ? 'The call is full' : 'Call in progress'}
      message={participants.map(({ name }) => getFirstName(name)).join(', ')}
      actionLabel={isFull ? undefined : 'Join'}
      onAction={() => joinCall(call)}
    />
  );
}
