import { useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { addDaysToIsoDate, formatDate, getIsoDate } from '../../utils/dates';
import { getPeriodError, PERIOD_PRESETS } from '../../utils/periods';
import { ActionButton } from '../ui/ActionButton';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { FieldMessage } from '../ui/FieldMessage';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

function getPreviousMonth(today) {
  const { getStartDate } = PERIOD_PRESETS.month;
  const to = addDaysToIsoDate(getStartDate(today), -1);
  return { from: getStartDate(to), to };
}

export function CustomPeriodForm({ initialPeriod, today, onSubmit }) {
  const [from, setFrom] = useState(initialPeriod.from);
  const [to, setTo] = useState(initialPeriod.to);
  const error = getPeriodError({ from, to });

  return (
    <Column gap="md">
      <Row wrap>
        <Chip label="Last month" onPress={() => onSubmit(getPreviousMonth(today))} />
        <Chip
          label="This year"
          onPress={() => onSubmit({ from: `${today.slice(0, 4)}-01-01`, to: today })}
        />
      </Row>
      <ListCard>
        <DateRow title="First day" value={from} onChange={setFrom} />
        <DateRow title="Last day" value={to} onChange={setTo} />
      </ListCard>
      <FieldMessage error={error} />
      <ActionButton
        label="Use this period"
        disabled={Boolean(error)}
        onPress={() => onSubmit({ from, to })}
      />
    </Column>
  );
}

function DateRow({ title, value, onChange }) {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date) {
    setIsOpen(false);
    onChange(getIsoDate(date.toISOString()));
  }

  return (
    <>
      <ListRow title={title} value={formatDate(value)} onPress={() => setIsOpen(true)} />
      <DatePicker
        modal
        mode="date"
        title={title}
        open={isOpen}
        date={new Date(`${value}T12:00:00Z`)}
        timeZoneOffsetInMinutes={0}
        onConfirm={confirmDate}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
