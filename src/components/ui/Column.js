import { View } from 'react-native';

import { spacing } from '../../theme';

/**
 * Other props go to `View`.
 * @param {object} props
 * @param {keyof typeof spacing} [props.gap]
 * @param {import('react-native').FlexStyle['alignItems']} [props.align]
 * @param {import('react-native').FlexStyle['justifyContent']} [props.justify]
 * @param {boolean} [props.flex] Takes the free space of its parent.
 */
export function Column({ gap = 'none', align, justify, flex, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, flex && { flex: 1 }, style]} {...viewProps} />;
}
