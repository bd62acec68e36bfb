import { StyleSheet, View } from 'react-native';

import { useMoney } from '../../hooks/useMoney';
import { useThemeColors } from '../../hooks/useThemeColors';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatPeriod } from '../../utils/periods';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { groupDaysIntoBars } from './chartBars';
import { openPaymentList } from './moneyNavigation';

const PLOT_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;

export function ReceivedChart({ days, today }) {
  const colors = useThemeColors();
  const { formatAmount } = useMoney();
  const { unit, bars } = groupDaysIntoBars(days);
  const amounts = bars.map(({ amount }) => amount);
  // Refunds can exceed payments, and such a bar extends below the baseline.
  const minAmount = Math.min(0, ...amounts);
  const scale = PLOT_HEIGHT / (Math.max(1, ...amounts) - minAmount);
  const axisLabels = [formatDate(days[0].date), `By ${unit}`, formatDate(days.at(-1).date)];

  function getBarStyle({ from, to, amount }) {
    const isCurrent = from <= today && today <= to;
    return {
      height: Math.max(MIN_BAR_HEIGHT, Math.abs(amount) * scale),
      marginBottom: (Math.min(0, amount) - minAmount) * scale,
      backgroundColor: isCurrent ? colors.primary : colors.onNavy,
      opacity: isCurrent ? 1 : 0.36,
    };
  }

  return (
    <Column gap="xs">
      <Row gap="none" align="stretch" testID="received-chart">
        {bars.map((bar) => (
          <Touchable
            key={bar.from}
            accessibilityLabel={`${formatPeriod(bar)}: ${formatAmount(bar.amount)}`}
            onPress={() => openPaymentList({ from: bar.from, to: bar.to })}
            style={styles.target}
          >
            <View style={styles.plot}>
              <View style={[styles.bar, getBarStyle(bar)]} />
            </View>
            {bar.label ? <AxisLabel text={bar.label} /> : null}
          </Touchable>
        ))}
      </Row>
      {bars[0].label ? null : (
        <Row justify="space-between">
          {axisLabels.map((text) => (
            <AxisLabel key={text} text={text} />
          ))}
        </Row>
      )}
    </Column>
  );
}

function AxisLabel({ text }) {
  return (
    <Typography fit variant="micro" color="onNavyMuted" align="center">
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 0, gap: spacing.xs },
  plot: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '78%', maxWidth: 56, borderRadius: 6 },
});
