import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

/** @param {{label: string, tone?: import('../../theme/colors').Tone, icon?: string}} props */
export function StatusPill({ label, tone = 'neutral', icon }) {
  const { text, fill } = useThemeColors().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: fill }]}>
      {icon ? <Icon name={icon} size={13} color={text} /> : null}
      <Typography variant="label" color={text} numberOfLines={1}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
