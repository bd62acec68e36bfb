import { useMoney } from '../../hooks/useMoney';
import { formatPercentInput } from '../../utils/fieldSchemas';
import { formatCount } from '../../utils/plural';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { LinkRow } from './LinkRow';
import { SettingsScreen } from './SettingsScreen';

export function SettingsMenu({ company, branches }) {
  const { formatAmount } = useMoney();
  const { storageFeePerMonth, loyaltyEarnPct } = company;

  return (
    <SettingsScreen title="Settings">
      <SectionHeader title="Workshop" />
      <ListCard>
        <LinkRow
          title="Company"
          subtitle="Name, currency and code for clients"
          icon="business-outline"
          href="/settings/company"
        />
        <LinkRow
          title="Branches"
          subtitle={`${formatCount(branches.length, 'branch', 'branches')} · addresses and hours`}
          icon="location-outline"
          href="/settings/branches"
        />
      </ListCard>
      <SectionHeader title="People" />
      <ListCard>
        <LinkRow
          title="Team"
          subtitle="Employees, invites and pay rates"
          icon="people-outline"
          href="/settings/team"
        />
        <LinkRow
          title="Section access"
          subtitle="What each role can open"
          icon="shield-checkmark-outline"
          href="/settings/access"
        />
      </ListCard>
      <SectionHeader title="Prices" />
      <ListCard>
        <LinkRow
          title="Price list"
          subtitle="Services, prices and durations"
          icon="pricetags-outline"
          href="/settings/price-list"
        />
        <LinkRow
          title="Loyalty"
          subtitle={`Clients earn ${formatPercentInput(loyaltyEarnPct)}% in points`}
          icon="gift-outline"
          href="/settings/loyalty"
        />
        <LinkRow
          title="Storage fee"
          subtitle={
            storageFeePerMonth ? `${formatAmount(storageFeePerMonth)} a month per set` : 'Free'
          }
          icon="cube-outline"
          href="/settings/storage-fee"
        />
      </ListCard>
    </SettingsScreen>
  );
}
