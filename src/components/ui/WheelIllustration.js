import Svg, { Circle, G, Path } from 'react-native-svg';

import { wheelColors } from '../../theme';

const SPOKE_PAIR_ANGLES = [0, 72, 144, 216, 288];

/** @param {{size?: number, rimColor?: string}} props `rimColor` is a value of `wheelColors`. */
export function WheelIllustration({ size = 96, rimColor = wheelColors.amber }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={49.6} fill={wheelColors.tire} stroke={wheelColors.brakeDisc} strokeWidth={0.6} />
      <Circle r={38.6} fill={wheelColors.barrel} stroke={rimColor} strokeWidth={3.6} />
      <Circle r={24} fill={wheelColors.brakeDisc} />
      <G stroke={rimColor} strokeWidth={3.8}>
        {SPOKE_PAIR_ANGLES.map((angle) => (
          <Path key={angle} d="M-2.4 -7L-8 -38M2.4 -7L8 -38" transform={`rotate(${angle})`} />
        ))}
      </G>
      <Circle r={10.4} fill={rimColor} />
      <Circle r={4.1} fill={wheelColors.barrel} />
    </Svg>
  );
}
