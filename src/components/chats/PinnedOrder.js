import { router } from 'expo-router';

import { useAccess } from '../../hooks/useAccess';
import { describeWheels } from '../orders/orderText';
import { OrderThumbnail } from '../orders/OrderThumbnail';
import { StagePill } from '../orders/StagePill';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

export function PinnedOrder({ order }) {
  const canOpen = useAccess().hasSection('orders');

  return (
    <Card
      padding="md"
      testID="pinned-order"
      onPress={canOpen ? () => router.navigate(`/orders/${order.id}`) : undefined}
    >
      <Row gap="md">
        <OrderThumbnail order={order} size={38} />
        <Column flex>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {order.clientName}
          </Typography>
          <Typography variant="caption" color="mutedText" numberOfLines={1}>
            {describeWheels(order)}
          </Typography>
        </Column>
        <StagePill stage={order.stage} />
      </Row>
    </Card>
  );
}
