import { useRef } from 'react';
import { useController } from 'react-hook-form';

import { usePriceList } from '../../hooks/usePriceList';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Stepper } from '../ui/Stepper';
import { applyDiameter, applyWheelCount } from './linePricing';
import { MAX_DIAMETER, MAX_WHEEL_COUNT, MIN_DIAMETER } from './orderSchema';

const DIAMETERS = Array.from(
  { length: MAX_DIAMETER - MIN_DIAMETER + 1 },
  (_, index) => MIN_DIAMETER + index,
);
const SELECTED_CHIP_OFFSET = 150;

export function WheelsSection({ control }) {
  const { field: wheelCount } = useController({
    control,
    name: 'wheelCount',
    rules: { deps: ['damageRecords'] },
  });
  const { field: diameter } = useController({ control, name: 'diameter' });
  const { field: lines } = useController({
    control,
    name: 'lines',
    rules: { deps: ['discount', 'pointsUsed'] },
  });
  const { data: services } = usePriceList();
  const chipRowRef = useRef(null);

  function changeWheelCount(count) {
    wheelCount.onChange(count);
    lines.onChange(applyWheelCount(lines.value, services, count));
  }

  function changeDiameter(inches) {
    diameter.onChange(inches);
    lines.onChange(applyDiameter(lines.value, services, inches));
  }

  function handleChipLayout(inches, { x }) {
    if (inches !== diameter.value) return;
    chipRowRef.current?.scrollTo({ x: Math.max(0, x - SELECTED_CHIP_OFFSET), animated: false });
  }

  return (
    <Card>
      <SectionHeader
        title="Wheels"
        right={
          <Stepper
            label="wheels"
            min={1}
            max={MAX_WHEEL_COUNT}
            value={wheelCount.value}
            onChange={changeWheelCount}
          />
        }
      />
      <ChipRow ref={chipRowRef}>
        {DIAMETERS.map((inches) => (
          <Chip
            key={inches}
            label={`${inches}″`}
            accessibilityLabel={`${inches} inches`}
            selected={inches === diameter.value}
            onPress={() => changeDiameter(inches)}
            onLayout={(event) => handleChipLayout(inches, event.nativeEvent.layout)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
