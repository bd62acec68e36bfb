import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { LONG_AMOUNT_LENGTH, radius, spacing } from '../../theme';
import { Column } from './Column';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * The navy card. Text in `right` and `children` uses the 'onNavy' and 'onNavyMuted' tokens.
 * With `onPress`, the figures are one button.
 * @param {{label: string, amount: string, caption?: string, right?: import('react').ReactNode, onPress?: () => void}} props
 */
export function MoneyCard({ label, amount, caption, right, onPress, children }) {
  const Figures = onPress ? Touchable : Column;
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={colors.moneyCardGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row wrap gap="md" justify="space-between">
        <Figures accessible onPress={onPress} style={styles.figures}>
          <Typography variant="caption" color="onNavyMuted">
            {label}
          </Typography>
          <Typography
            fit
            variant={amount.length > LONG_AMOUNT_LENGTH ? 'title' : 'display'}
            color="onNavy"
          >
            {amount}
          </Typography>
          {caption ? (
            <Typography variant="caption" color="onNavyMuted">
              {caption}
            </Typography>
          ) : null}
        </Figures>
        {right}
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.moneyCard },
  figures: { flexGrow: 1, maxWidth: '100%' },
});
