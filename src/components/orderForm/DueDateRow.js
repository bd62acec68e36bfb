import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../hooks/useSession';
import { formatRelativeDateTime, toOffsetIsoString } from '../../utils/dates';
import { capitalizeFirstLetter } from '../../utils/text';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { FieldRow } from './FieldRow';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEFAULT_DUE_TIME = 'T17:00:00';

function getDefaultDueAt(utcOffsetMinutes) {
  const tomorrow = toOffsetIsoString(new Date(Date.now() + DAY_MS), utcOffsetMinutes);
  return tomorrow.replace(/T[\d:]{8}/, DEFAULT_DUE_TIME);
}

function formatDueAt(dueAt) {
  if (!dueAt) return 'Not set';
  return capitalizeFirstLetter(formatRelativeDateTime(dueAt));
}

export function DueDateRow({ control }) {
  const { DatePicker } = useAdapters();
  const { branches } = useSession();
  const { field, fieldState } = useController({ control, name: 'dueAt' });
  const branchId = useWatch({ control, name: 'branchId' });
  const [isOpen, setIsOpen] = useState(false);
  const utcOffsetMinutes = branches.find(({ id }) => id === branchId)?.utcOffsetMinutes ?? 0;

  function confirmDate(date) {
    setIsOpen(false);
    field.onChange(toOffsetIsoString(date, utcOffsetMinutes));
  }

  return (
    <Row>
      <Column flex>
        <FieldRow
          title="Ready by"
          value={formatDueAt(field.value)}
          chevron={!field.value}
          error={fieldState.error}
          onPress={() => setIsOpen(true)}
        />
      </Column>
      {field.value ? (
        <IconButton
          icon="close"
          size={28}
          label="Clear date"
          onPress={() => field.onChange(null)}
        />
      ) : null}
      <DatePicker
        modal
        mode="datetime"
        title="Ready by"
        open={isOpen}
        date={new Date(field.value ?? getDefaultDueAt(utcOffsetMinutes))}
        minuteInterval={15}
        timeZoneOffsetInMinutes={utcOffsetMinutes}
        onConfirm={confirmDate}
        onCancel={() => setIsOpen(false)}
      />
    </Row>
  );
}
