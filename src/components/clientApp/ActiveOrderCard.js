import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { OrderProgress } from '../orders/OrderProgress';
import { PaymentStatus } from '../orders/OrderRowFooter';
import { describeWheels } from '../orders/orderText';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { openClientOrder } from './clientAppNavigation';
import { describeBranch } from './clientText';
import { OrderHero } from './OrderHero';

export function ActiveOrderCard({ order }) {
  const now = useNow();
  const branch = useSession().branches.find(({ id }) => id === order.branchId);
  const details = [
    order.vehicleMake || describeWheels(order),
    branch && describeBranch(branch, now),
  ];

  return (
    <OrderHero order={order} onPress={() => openClientOrder(order.id)}>
      <OrderProgress stage={order.stage} />
      <Row>
        <Typography flex variant="caption" color="mutedText">
          {details.filter(Boolean).join(' · ')}
        </Typography>
        <PaymentStatus order={order} />
      </Row>
    </OrderHero>
  );
}
