import { StyleSheet } from 'react-native';

import { Column } from './Column';

/** The horizontal `Column`, with the same props plus `wrap`. Centres its children vertically. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...columnProps }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
