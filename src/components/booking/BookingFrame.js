import { ConnectionBanner } from '../shell/ConnectionBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function BookingFrame({ children, ...screenProps }) {
  return (
    <Screen header={<ScreenHeader title="Book a visit" />} {...screenProps}>
      <ConnectionBanner message="Reconnect to book" />
      {children}
    </Screen>
  );
}
