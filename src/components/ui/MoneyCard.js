import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Column } from './Column';
import { Row } from './Row';
import { Typography } from './Typography';

/**
 * The navy card. Text in `right` and `children` uses the 'onNavy' and 'onNavyMuted' tokens.
 * @param {{label: string, amount: string, caption?: string, right?: import('react').ReactNode}} props
 */
export function MoneyCard({ label, amount, caption, right, children }) {
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={colors.moneyCardGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row wrap gap="md" justify="space-between">
        <Column accessible style={styles.figures}>
          <Typography variant="caption" color="onNavyMuted">
            {label}
          </Typography>
          <Typography fit variant="display" color="onNavy">
            {amount}
          </Typography>
          {caption ? (
            <Typography variant="caption" color="onNavyMuted">
              {caption}
            </Typography>
          ) : null}
        </Column>
        {right}
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.moneyCard },
  figures: { maxWidth: '100%' },
});
