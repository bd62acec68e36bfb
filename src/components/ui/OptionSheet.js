import { DividedList } from './DividedList';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

/**
 * A single choice that closes on selection. Other props go to `Sheet`.
 * @param {object} props
 * @param {{value: unknown, label: string, subtitle?: string, icon?: string, leading?: import('react').ReactNode}[]} props.options
 * @param {unknown} props.value
 * @param {(value: unknown) => void} props.onChange
 * @param {() => void} props.onClose
 */
export function OptionSheet({ options, value, onChange, onClose, children, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <DividedList accessibilityRole="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            leading={option.leading}
            selected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </DividedList>
      {children}
    </Sheet>
  );
}
