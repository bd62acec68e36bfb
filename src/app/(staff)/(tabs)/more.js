import { AccountSection } from '../../../components/more/AccountSection';
import { MenuGroups } from '../../../components/more/MenuGroups';
import { ProfileCard } from '../../../components/more/ProfileCard';
import { ConnectionBanner } from '../../../components/shell/ConnectionBanner';
import { Screen } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/TabHeader';

export default function MoreScreen() {
  return (
    <Screen header={<TabHeader title="More" />}>
      <ConnectionBanner />
      <ProfileCard />
      <MenuGroups />
      <AccountSection />
    </Screen>
  );
}
