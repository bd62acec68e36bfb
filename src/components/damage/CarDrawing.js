import Svg, { G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../../hooks/useThemeColors';

const TIRE_POSITIONS = [
  { x: 3, y: 30 },
  { x: 81, y: 30 },
  { x: 3, y: 138 },
  { x: 81, y: 138 },
];
const BODY_PATH =
  'M48 3C70 3 83 10 85 30L86 70L85 120L86 165C86 188 76 197 48 197C20 197 10 188 10 165L11 120L10 70L11 30C13 10 26 3 48 3Z';
const MIRRORS_PATH = 'M11 70L2 74Q1 79 5 79L11 77ZM85 70L94 74Q95 79 91 79L85 77Z';
const WINDSCREENS_PATH =
  'M19 65Q48 50 77 65L70 89Q48 83 26 89ZM27 147Q48 152 69 147L73 168Q48 178 23 168Z';
const SIDE_WINDOWS_PATH = 'M16 75L22 94L23 142L17 156ZM80 75L74 94L73 142L79 156Z';
const PANEL_LINES_PATH = 'M35 13Q29 32 28 53M61 13Q67 32 68 53M28 183Q48 188 68 183';
const HEADLIGHTS_PATH = 'M16 25Q18 13 31 10L29 17ZM80 25Q78 13 65 10L67 17Z';

/** A car from above, front at the top. `tireColors` holds one colour per wheel index. */
export function CarDrawing({ tireColors }) {
  const colors = useThemeColors();

  return (
    <Svg aria-hidden width={92} height={192} viewBox="0 0 96 200">
      {TIRE_POSITIONS.map((position, index) => (
        <Rect key={index} {...position} width={12} height={32} rx={4} fill={tireColors[index]} />
      ))}
      <G fill={colors.fill} stroke={colors.switchTrack} strokeWidth={1.5} strokeLinejoin="round">
        <Path d={MIRRORS_PATH} />
        <Path d={BODY_PATH} />
        <Path d={HEADLIGHTS_PATH} fill={colors.raisedSurface} strokeWidth={1} />
        <Path d={PANEL_LINES_PATH} fill="none" strokeWidth={0.8} strokeLinecap="round" />
        <Rect x={33} y={96} width={30} height={20} rx={4} strokeWidth={0.8} />
      </G>
      <G fill={colors.navy} fillOpacity={0.8}>
        <Path d={WINDSCREENS_PATH} />
        <Path d={SIDE_WINDOWS_PATH} />
      </G>
    </Svg>
  );
}
