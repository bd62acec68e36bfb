import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ROLE_LABELS } from '../../constants/roles';
import { useAccess } from '../../hooks/useAccess';
import { useMoney } from '../../hooks/useMoney';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import { SalaryActions } from './SalaryActions';
import { SalaryBreakdown } from './SalaryBreakdown';
import { SalaryStatus } from './SalaryStatus';

export function SalaryCard({ period, isExpanded, onToggle }) {
  const { formatAmount } = useMoney();
  return (
    <ListCard>
      <Column>
        <ListRow
          leading={<InitialsAvatar name={period.employeeName} />}
          title={period.employeeName}
          subtitle={isExpanded ? ROLE_LABELS[period.employeeRole] : formatAmount(period.total)}
          trailing={<SalaryStatus period={period} />}
          aria-expanded={isExpanded}
          onPress={onToggle}
        />
        {isExpanded ? <ExpandedContent period={period} /> : null}
      </Column>
    </ListCard>
  );
}

function ExpandedContent({ period }) {
  const { formatAmount } = useMoney();
  const { isOwner } = useAccess();
  return (
    <>
      <SalaryBreakdown period={period} />
      <Row>
        <TextButton
          label="Orders and adjustments"
          trailingIcon="chevron-forward"
          onPress={() => router.navigate(`/salaries/${period.id}`)}
        />
      </Row>
      <Divider />
      <Row wrap gap="lg" justify="space-between" style={styles.footer}>
        <Column>
          <Typography aria-hidden variant="caption" color="mutedText">
            Total
          </Typography>
          <Typography variant="heading" accessibilityLabel={`Total ${formatAmount(period.total)}`}>
            {formatAmount(period.total)}
          </Typography>
        </Column>
        {isOwner && period.status === 'draft' ? <SalaryActions compact period={period} /> : null}
        {period.paidAt ? (
          <Typography color="mutedText">{`Paid on ${formatDate(period.paidAt)}`}</Typography>
        ) : null}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.md },
});
