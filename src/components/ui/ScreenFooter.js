import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '../../hooks/useThemeColors';
import { LONG_AMOUNT_LENGTH, PAGE_MARGIN, spacing } from '../../theme';
import { Column } from './Column';
import { Row } from './Row';
import { Typography } from './Typography';

/** @param {{label?: string, amount?: string, children: import('react').ReactNode}} props `children` is the main action. */
export function ScreenFooter({ label, amount, children }) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="md"
      style={[
        styles.footer,
        {
          paddingBottom: insets.bottom + spacing.md,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      ]}
    >
      {amount ? (
        <Column accessible testID="footer-amount" style={styles.amount}>
          <Typography variant="caption" color="mutedText">
            {label}
          </Typography>
          <Typography fit variant={amount.length > LONG_AMOUNT_LENGTH ? 'bodyStrong' : 'heading'}>
            {amount}
          </Typography>
        </Column>
      ) : null}
      <Column flex gap="sm">
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.md, borderTopWidth: 1 },
  amount: { minWidth: '28%', maxWidth: '55%' },
});
