import Ionicons from '@expo/vector-icons/Ionicons';

import { useThemeColors } from '../../hooks/useThemeColors';

/**
 * Decorative: the enclosing control carries the accessibility label.
 * @param {{name: string, size?: number, color?: string}} props `color` is as in `Typography`.
 */
export function Icon({ name, size = 20, color = 'text' }) {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
