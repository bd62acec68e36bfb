import { useQuery } from '@tanstack/react-query';

import { fetchOngoingCalls } from '../services/api/calls';
import { selectIsInCall, useCallStore } from '../stores/callStore';
import { getParticipantState } from '../utils/calls';
import { useSession } from './useSession';
import { useSocketStatus } from './useSocketStatus';

/** Returns the chat's active call if the user is not in it, or undefined. */
export function useJoinableCall(chatId) {
  const { user } = useSession();
  const isInCall = useCallStore(selectIsInCall);
  const isConnected = useSocketStatus() === 'connected';
  const { data: calls, isFetchedAfterMount } = useQuery({
    queryKey: ['calls', chatId],
    queryFn: () => fetchOngoingCalls(chatId),
    refetchOnMount: 'always',
  });

  if (isInCall || !isConnected || !isFetchedAfterMount) return undefined;
  return calls?.find(
    (call) => call.status === 'active' && getParticipantState(call, user?.id) !== 'joined',
  );
}
