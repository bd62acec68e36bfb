import { DividedList } from './DividedList';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A menu that closes before it runs the chosen action. Other props go to `Sheet`.
 * @param {object} props
 * @param {{label: string, icon: string, onPress: () => void, subtitle?: string, danger?: boolean, disabled?: boolean}[]} props.actions
 * @param {() => void} props.onClose
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <DividedList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            color={action.danger ? 'danger' : 'text'}
            disabled={action.disabled}
            chevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
