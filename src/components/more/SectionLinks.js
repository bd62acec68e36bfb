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
    title: 'Settings',
    subtitle: 'Branches, prices, team and access',
    icon: 'settings-outline',
    href: '/settings',
    section: 'settings',
  },
];

export function SectionLinks() {
  const { hasSection } = useAccess();
  const links = SECTION_LINKS.filter(({ section }) => hasSection(section));
  if (links.length === 0) return null;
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
