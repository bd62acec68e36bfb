import { useState } from 'react';
import { Modal, StyleSheet, useColorScheme, View } from 'react-native';

import { ActionButton } from '../../src/components/ui/ActionButton';
import { Row } from '../../src/components/ui/Row';
import { Typography } from '../../src/components/ui/Typography';
import { useThemeColors } from '../../src/hooks/useThemeColors';
import { radius, spacing, typography } from '../../src/theme';
import { toOffsetIsoString } from '../../src/utils/dates';

// `start` and `end` delimit the part of an ISO string that the input edits.
const MODES = {
  date: { type: 'date', label: 'Date', start: 0, end: 10 },
  time: { type: 'time', label: 'Time', start: 11, end: 16 },
  datetime: { type: 'datetime-local', label: 'Date and time', start: 0, end: 16 },
};

function DateDialog({
  date,
  mode = 'datetime',
  title,
  minimumDate,
  maximumDate,
  timeZoneOffsetInMinutes,
  confirmText = 'Confirm',
  cancelText = 'Cancel',
  onConfirm,
  onCancel,
}) {
  const colors = useThemeColors();
  const colorScheme = useColorScheme();
  const { type, label, start, end } = MODES[mode];
  const offsetMinutes = timeZoneOffsetInMinutes ?? -date.getTimezoneOffset();
  const toInputValue = (instant) =>
    instant && toOffsetIsoString(instant, offsetMinutes).slice(start, end);
  const [input, setInput] = useState({ value: toInputValue(date), isValid: true });

  function confirmDate() {
    const isoString = toOffsetIsoString(date, offsetMinutes);
    const selectedDate = new Date(isoString.slice(0, start) + input.value + isoString.slice(end));
    selectedDate.setUTCSeconds(0);
    onConfirm(selectedDate);
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]} />
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <Typography variant="heading">{title ?? label}</Typography>
        <input
          required
          aria-label={label}
          type={type}
          value={input.value}
          min={toInputValue(minimumDate)}
          max={toInputValue(maximumDate)}
          onChange={({ target }) =>
            setInput({ value: target.value, isValid: target.validity.valid })
          }
          style={{ ...inputStyle, colorScheme, color: colors.text, background: colors.fill }}
        />
        <Row>
          <ActionButton flex variant="secondary" label={cancelText} onPress={onCancel} />
          <ActionButton flex label={confirmText} disabled={!input.isValid} onPress={confirmDate} />
        </Row>
      </View>
    </Modal>
  );
}

export function BrowserDatePicker({ open, ...dialogProps }) {
  return open ? <DateDialog {...dialogProps} /> : null;
}

const inputStyle = {
  padding: spacing.lg,
  border: 0,
  borderRadius: radius.control,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: 0.55 },
  dialog: {
    width: '90%',
    maxWidth: 360,
    margin: 'auto',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
});
