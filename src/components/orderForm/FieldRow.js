import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column } from '../ui/Column';
import { FieldMessage } from '../ui/FieldMessage';
import { ListRow } from '../ui/ListRow';

/** A `ListRow` that opens a field's editor, with the field's error under it. */
export function FieldRow({ error, ...rowProps }) {
  return (
    <Column style={error ? styles.invalid : undefined}>
      <ListRow {...rowProps} />
      <FieldMessage error={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  invalid: { paddingBottom: spacing.md },
});
