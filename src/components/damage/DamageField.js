import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { DamageRecordList } from './DamageRecordList';
import { findRecord, getOutOfRangeRecords } from './damageRecords';
import { getWheelName } from './damageText';
import { WheelDamageForm } from './WheelDamageForm';
import { WheelSetDiagram } from './WheelSetDiagram';

/** Edits `damageRecords` of a form that also has `wheelCount`. */
export function DamageField({ control }) {
  const { field } = useController({ control, name: 'damageRecords' });
  const wheelCount = useWatch({ control, name: 'wheelCount' });
  const [selectedIndex, setSelectedIndex] = useState(null);
  const records = field.value;

  function getOtherRecords(wheelIndex) {
    return records.filter((record) => record.wheelIndex !== wheelIndex);
  }

  function saveRecord(values) {
    const newRecords = [
      ...getOtherRecords(selectedIndex),
      { wheelIndex: selectedIndex, ...values },
    ];
    field.onChange(newRecords.sort((first, second) => first.wheelIndex - second.wheelIndex));
    setSelectedIndex(null);
  }

  function removeRecord(wheelIndex) {
    field.onChange(getOtherRecords(wheelIndex));
    setSelectedIndex(null);
  }

  return (
    <Card>
      <SectionHeader title="Damage" />
      <FieldMessage hint="Tap a wheel to mark what it came in with" />
      <WheelSetDiagram wheelCount={wheelCount} records={records} onSelectWheel={setSelectedIndex} />
      <DamageRecordList records={records} wheelCount={wheelCount} />
      {getOutOfRangeRecords(records, wheelCount).map(({ wheelIndex }) => (
        <Banner
          key={wheelIndex}
          tone="danger"
          title={`${getWheelName(wheelIndex, wheelCount)} is no longer in this order`}
          message="Add the wheel back, or remove its damage."
          actionLabel="Remove"
          onAction={() => removeRecord(wheelIndex)}
        />
      ))}
      <Sheet
        visible={selectedIndex !== null}
        onClose={() => setSelectedIndex(null)}
        title={getWheelName(selectedIndex ?? 0, wheelCount)}
      >
        <WheelDamageForm
          record={findRecord(records, selectedIndex)}
          onSave={saveRecord}
          onRemove={() => removeRecord(selectedIndex)}
        />
      </Sheet>
    </Card>
  );
}
