import { router } from 'expo-router';

import { useAccess } from '../../hooks/useAccess';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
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
          <ListRow
            key={href}
            title={title}
            subtitle={subtitle}
            leading={<IconCircle icon={icon} size={40} color="accent" fill="primaryTint" />}
            onPress={() => router.navigate(href)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
