import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';

/** Divides the full width among its `ActionTile` children. A single tile keeps a fixed width. */
export function ActionTileRow({ children }) {
  const tileCount = Children.toArray(children).length;
  if (tileCount === 0) return null;

  return <Row style={tileCount === 1 && styles.singleTile}>{children}</Row>;
}

const styles = StyleSheet.create({
  singleTile: { width: 88 },
});
