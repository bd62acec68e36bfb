import { ProfileCard } from '../../../components/more/ProfileCard';
import { SectionLinks } from '../../../components/more/SectionLinks';
import { SyncLink } from '../../../components/more/SyncLink';
import { ConnectionBanner } from '../../../components/shell/ConnectionBanner';
import { Screen } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/TabHeader';

export default function MoreScreen() {
  return (
    <Screen header={<TabHeader title="More" />}>
      <ConnectionBanner />
      <ProfileCard />
      <SectionLinks />
      <SyncLink />
    </Screen>
  );
}
