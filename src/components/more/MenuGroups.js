import { router } from 'expo-router';

import { useAccess } from '../../hooks/useAccess';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const MENU_GROUPS = [
  {
    title: 'Workshop',
    links: [
      {
        title: 'Price list',
        subtitle: 'Services, prices and durations',
        icon: 'pricetags-outline',
        href: '/settings/price-list',
        section: 'settings',
      },
      {
        title: 'Loyalty',
        subtitle: 'How clients earn and spend points',
        icon: 'gift-outline',
        href: '/settings/loyalty',
        section: 'settings',
      },
    ],
  },
  {
    title: 'Team',
    links: [
      {
        title: 'Invite an employee',
        subtitle: 'A code for a manager or technician',
        icon: 'person-add-outline',
        href: '/settings/invite',
        section: 'settings',
      },
    ],
  },
];

export function MenuGroups() {
  return MENU_GROUPS.map((group) => <MenuGroup key={group.title} group={group} />);
}

function MenuGroup({ group }) {
  const { hasSection } = useAccess();
  const links = group.links.filter(({ section }) => hasSection(section));
  if (links.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={group.title} />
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
