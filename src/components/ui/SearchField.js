import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

const MAX_SEARCH_LENGTH = 100;

/**
 * Other props go to `TextInput`.
 * @param {object} props
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder Also the accessibility label.
 * @param {() => void} [props.onFilterPress] Shows the filter button.
 * @param {number} [props.filterCount] Number of active filters.
 */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  onFilterPress,
  filterCount,
  ...inputProps
}) {
  const colors = useThemeColors();
  return (
    <Row
      gap="none"
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name="search-outline" color="mutedText" />
      <BareTextInput
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={40}
          color="mutedText"
          fill="surface"
          onPress={() => onChangeText('')}
        />
      ) : null}
      {onFilterPress ? (
        <IconButton
          icon="options-outline"
          label="Filters"
          size={40}
          color="mutedText"
          fill="surface"
          badgeCount={filterCount}
          onPress={onFilterPress}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 14, paddingRight: spacing.xxs, borderWidth: 1, borderRadius: radius.round },
  input: { flex: 1, minHeight: 46, marginLeft: 10 },
});
