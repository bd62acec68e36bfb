import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { paySalary } from '../../services/salaryWrites';
import { showToast } from '../../stores/toastStore';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';
import { AdjustmentForm } from './AdjustmentForm';
import { SalaryBreakdown } from './SalaryBreakdown';
import { describePeriod } from './salaryText';

/** The owner's actions on a draft. */
export function SalaryActions({ period, compact = false }) {
  const { formatAmount } = useMoney();
  const isOnline = useIsOnline();
  const [activeSheet, setActiveSheet] = useState(null);
  const closeSheet = () => setActiveSheet(null);
  const buttonProps = { compact, disabled: !isOnline, style: styles.grow };

  async function markPaid() {
    await paySalary(period);
    showToast('Salary marked paid');
  }

  return (
    <Row style={styles.grow}>
      <ActionButton
        {...buttonProps}
        label="Adjust"
        variant="secondary"
        onPress={() => setActiveSheet('adjust')}
      />
      {period.isFuture ? null : (
        <ActionButton {...buttonProps} label="Mark paid" onPress={() => setActiveSheet('pay')} />
      )}
      <Sheet
        visible={activeSheet === 'adjust'}
        onClose={closeSheet}
        title="Adjust salary"
        subtitle={describePeriod(period)}
      >
        <AdjustmentForm period={period} onAdded={closeSheet} />
      </Sheet>
      <ConfirmSheet
        visible={activeSheet === 'pay'}
        onClose={closeSheet}
        title="Mark salary paid?"
        message={describePeriod(period)}
        confirmLabel={`Mark ${formatAmount(period.total)} paid`}
        onConfirm={markPaid}
      >
        <SalaryBreakdown period={period} />
        <Typography variant="caption" color="mutedText">
          This locks the month and can’t be undone. Later orders go to the next open month.
        </Typography>
      </ConfirmSheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
