import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';

export function SalaryStatus({ period }) {
  if (period.status === 'draft') return <StatusPill label="Draft" tone="warning" />;
  return (
    <Row>
      <Icon name="lock-closed-outline" size={16} />
      <StatusPill label="Paid" tone="success" />
    </Row>
  );
}
