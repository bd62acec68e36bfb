import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` for one option of a single choice, with a check mark when `selected`. */
export function OptionRow({ selected, ...rowProps }) {
  return (
    <ListRow
      accessibilityRole="radio"
      aria-checked={selected}
      chevron={false}
      trailing={selected ? <Icon name="checkmark-circle" size={22} color="accent" /> : null}
      {...rowProps}
    />
  );
}
