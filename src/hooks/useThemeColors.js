import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from '../theme';

export function useThemeColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
