import { Icon } from './Icon';

/** @param {{name: string, focused: boolean}} props `name` is the filled Ionicons glyph. */
export function TabIcon({ name, focused }) {
  return (
    <Icon
      name={focused ? name : `${name}-outline`}
      size={24}
      color={focused ? 'accent' : 'mutedText'}
    />
  );
}
