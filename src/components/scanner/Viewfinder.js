import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '../../hooks/useThemeColors';
import { Column } from '../ui/Column';

const CORNERS_PATH =
  'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';

export function Viewfinder() {
  const colors = useThemeColors();
  return (
    <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="60%" height="60%" viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
