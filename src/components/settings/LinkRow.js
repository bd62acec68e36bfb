import { router } from 'expo-router';

import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

export function LinkRow({ icon, href, ...rowProps }) {
  return (
    <ListRow
      leading={<IconCircle icon={icon} size={40} color="accent" fill="primaryTint" />}
      onPress={() => router.navigate(href)}
      {...rowProps}
    />
  );
}
