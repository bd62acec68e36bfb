import { StyleSheet } from 'react-native';

import { CountIndicator } from './CountIndicator';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/**
 * A round button. `size`, `color` and `fill` go to `IconCircle`, other props to `Touchable`.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label The accessibility label.
 * @param {number} [props.badgeCount]
 */
export function IconButton({ icon, label, badgeCount, size, color, fill, ...touchableProps }) {
  return (
    <Touchable
      accessibilityLabel={badgeCount ? `${label}, ${badgeCount}` : label}
      style={styles.button}
      {...touchableProps}
    >
      <IconCircle icon={icon} size={size} color={color} fill={fill} />
      <CountIndicator count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
