import { useMutation } from '@tanstack/react-query';

import { useIsOnline } from '../../hooks/useIsOnline';
import { markAllNotificationsRead } from '../../services/notifications/inbox';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errors';
import { ActionButton } from '../ui/ActionButton';

export function MarkAllReadButton() {
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: () => showToast('All marked as read'),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
  });

  return (
    <ActionButton
      variant="secondary"
      icon="checkmark-done-outline"
      label="Mark all as read"
      loading={isPending}
      disabled={!isOnline}
      onPress={() => mutate()}
    />
  );
}
