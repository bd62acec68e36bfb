import { useState } from 'react';

import { PERIOD_PRESETS } from '../../utils/periods';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';
import { CustomPeriodForm } from './CustomPeriodForm';

/** Takes the result of `usePeriod` as its props. */
export function PeriodChips({ preset, period, today, disabled, onSelectPreset, onSelectPeriod }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectPeriod(customPeriod) {
    setIsSheetVisible(false);
    onSelectPeriod(customPeriod);
  }

  return (
    <>
      <ChipRow>
        {Object.entries(PERIOD_PRESETS).map(([name, { label }]) => (
          <Chip
            key={name}
            label={label}
            selected={name === preset}
            disabled={disabled}
            onPress={() => onSelectPreset(name)}
          />
        ))}
        <Chip
          label="Custom"
          selected={!preset}
          disabled={disabled}
          onPress={() => setIsSheetVisible(true)}
        />
      </ChipRow>
      <Sheet visible={isSheetVisible} title="Period" onClose={() => setIsSheetVisible(false)}>
        <CustomPeriodForm initialPeriod={period} today={today} onSubmit={selectPeriod} />
      </Sheet>
    </>
  );
}
