import { Icon } from './Icon';
import { ListRow } from './ListRow';

/**
 * Other props go to `ListRow`.
 * @param {{title: string, subtitle?: string, checked: boolean, onChange: (checked: boolean) => void}} props
 */
export function CheckRow({ checked, onChange, ...rowProps }) {
  return (
    <ListRow
      accessibilityRole="checkbox"
      aria-checked={checked}
      chevron={false}
      onPress={() => onChange(!checked)}
      leading={
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={24}
          color={checked ? 'accent' : 'mutedText'}
        />
      }
      {...rowProps}
    />
  );
}
