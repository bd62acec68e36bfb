import { useIsOnline } from '../../hooks/useIsOnline';
import { FormError } from '../forms/FormError';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { ActionButton } from '../ui/ActionButton';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';

/**
 * `action` holds the props of the footer's button, which is disabled offline.
 * The submit error of the form `control` appears above that button.
 */
export function SettingsScreen({ title, action, control, children, ...screenProps }) {
  const isOnline = useIsOnline();
  const footer = action ? (
    <ScreenFooter>
      {control ? <FormError control={control} /> : null}
      <ActionButton disabled={!isOnline} {...action} />
    </ScreenFooter>
  ) : null;
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer} {...screenProps}>
      <ConnectionBanner message="Reconnect to make changes" />
      {children}
    </Screen>
  );
}
