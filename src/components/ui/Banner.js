import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

const TONE_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message] Beside the title, or below it when it does not fit.
 * @param {import('../../theme/colors').Tone} [props.tone]
 * @param {string} [props.icon]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 */
export function Banner({ title, message, tone = 'warning', icon, actionLabel, onAction, style }) {
  const { text, fill } = useThemeColors().tones[tone];
  return (
    <Row style={[styles.banner, { backgroundColor: fill }, style]}>
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'}
        size={18}
        color={text}
      />
      <Row
        flex
        wrap
        accessible
        accessibilityRole="alert"
        aria-live="polite"
        gap="xxs"
        justify="space-between"
      >
        <Typography variant="captionStrong" color={text} style={styles.title}>
          {title}
        </Typography>
        {message ? (
          <Typography variant="caption" color={text}>
            {message}
          </Typography>
        ) : null}
      </Row>
      {actionLabel && onAction ? (
        <TextButton inline label={actionLabel} color={text} onPress={onAction} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 11, borderRadius: radius.control },
  title: { paddingRight: spacing.sm },
});
