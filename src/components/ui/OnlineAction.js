import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionButton } from './ActionButton';
import { Typography } from './Typography';

/** An `ActionButton` that is disabled offline, with `offlineMessage` above it. */
export function OnlineAction({ offlineMessage, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? null : (
        <Typography variant="caption" color="mutedText" align="center">
          {offlineMessage}
        </Typography>
      )}
      <ActionButton disabled={!isOnline} {...buttonProps} />
    </>
  );
}
