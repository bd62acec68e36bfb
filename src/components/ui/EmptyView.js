import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { ActionButton } from './ActionButton';
import { Column } from './Column';
import { IconCircle } from './IconCircle';
import { Typography } from './Typography';
import { WheelIllustration } from './WheelIllustration';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.icon] Replaces the wheel, for example for "No results".
 * @param {string} [props.actionLabel]
 * @param {string} [props.actionIcon]
 * @param {() => unknown} [props.onAction]
 */
export function EmptyView({ title, message, icon, actionLabel, actionIcon, onAction, children }) {
  const colors = useThemeColors();
  return (
    <Column align="center" gap="md" style={styles.view}>
      {icon ? (
        <IconCircle icon={icon} size={88} color="accent" fill="primaryTint" />
      ) : (
        <View style={[styles.illustration, { backgroundColor: colors.primaryTint }]}>
          <WheelIllustration />
        </View>
      )}
      <Column gap="sm" style={styles.text}>
        <Typography variant="heading" align="center" accessibilityRole="header">
          {title}
        </Typography>
        {message ? (
          <Typography color="mutedText" align="center">
            {message}
          </Typography>
        ) : null}
      </Column>
      {actionLabel && onAction ? (
        <ActionButton label={actionLabel} icon={actionIcon} onPress={onAction} />
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  view: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
  illustration: { padding: 18, borderRadius: radius.round },
  text: { width: '100%', maxWidth: 300, marginBottom: spacing.xs },
});
