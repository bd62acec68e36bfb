import { useAccess } from '../../hooks/useAccess';
import { LinkRow } from '../settings/LinkRow';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';

const SECTION_LINKS = [
  {
    title: 'Clients',
    subtitle: 'Contacts, vehicles and balances',
    icon: 'people-outline',
    href: '/clients',
    section: 'clients',
  },
  {
    title: 'Money',
    subtitle: 'Takings, payments and handovers',
    icon: 'wallet-outline',
    href: '/money',
    section: 'money',
  },
  { title: 'My cash', subtitle: 'Cash you have to hand over', icon: 'cash-outline', href: '/cash' },
  {
    title: 'Salaries',
    subtitle: 'Pay, month by month',
    icon: 'ribbon-outline',
    href: '/salaries',
    section: 'salaries',
  },
  {
    title: 'Storage',
    subtitle: 'Stored wheels and tires',
    icon: 'cube-outline',
    href: '/storage',
    section: 'storage',
  },
  {
    title: 'Settings',
    subtitle: 'Branches, prices, team and access',
    icon: 'settings-outline',
    href: '/settings',
    section: 'settings',
  },
];

export function SectionLinks() {
  const { hasSection } = useAccess();
  const links = SECTION_LINKS.filter(({ section }) => !section || hasSection(section));
  return (
    <Column gap="md">
      <SectionHeader title="Workshop" />
      <ListCard>
        {links.map(({ title, subtitle, icon, href }) => (
          <LinkRow key={href} title={title} subtitle={subtitle} icon={icon} href={href} />
        ))}
      </ListCard>
    </Column>
  );
}
