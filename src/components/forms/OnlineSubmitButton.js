import { useIsOnline } from '../../hooks/useIsOnline';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { ActionButton } from '../ui/ActionButton';
import { FormError } from './FormError';

/** The submit button of an online-only form, below `offlineMessage` or the last submit's error. */
export function OnlineSubmitButton({ control, offlineMessage, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <>
      <ConnectionBanner message={offlineMessage} />
      {isOnline ? <FormError control={control} onRetry={buttonProps.onPress} /> : null}
      <ActionButton disabled={!isOnline} {...buttonProps} />
    </>
  );
}
