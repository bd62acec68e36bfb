import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { CONTROL_HEIGHT, radius, spacing } from '../../theme';
import { Column } from '../ui/Column';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { SearchableOptionSheet } from '../ui/SearchableOptionSheet';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/** A choice bound to the field `name` of `control`. Other props go to `SearchableOptionSheet`. */
export function FormSelectField({ control, name, label, hint, options, ...sheetProps }) {
  const colors = useThemeColors();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  const selectedLabel = options.find(({ value }) => value === field.value)?.label ?? field.value;
  const borderColor = error ? colors.danger : colors.border;

  return (
    <Column gap="xs">
      <Typography variant="captionStrong" color="mutedText">
        {label}
      </Typography>
      <Touchable
        accessibilityLabel={`${label}: ${selectedLabel}`}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}
      >
        <Typography flex numberOfLines={1}>
          {selectedLabel}
        </Typography>
        <Icon name="chevron-down" size={16} color="mutedText" />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
      <SearchableOptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        {...sheetProps}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
