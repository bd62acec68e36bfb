import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { PlateTag } from '../ui/PlateTag';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { openOrder } from './orderNavigation';
import { OrderRowFooter } from './OrderRowFooter';
import { describeWheels, formatOrderNumber } from './orderText';
import { OrderThumbnail } from './OrderThumbnail';
import { PendingPill } from './PendingPill';
import { StagePill } from './StagePill';

export function OrderRow({ order, title, onPress = openOrder }) {
  return (
    <Card padding="md" testID="order-row" onPress={() => onPress(order)}>
      <Row gap="md">
        <OrderThumbnail order={order} />
        <Column flex gap="xs">
          <Row>
            <Typography flex variant="bodyStrong" numberOfLines={2}>
              {title ?? `${formatOrderNumber(order)} ${order.clientName}`}
            </Typography>
            <StagePill stage={order.stage} />
          </Row>
          <Row wrap style={styles.vehicle}>
            {order.vehiclePlate ? <PlateTag plate={order.vehiclePlate} /> : null}
            <Typography variant="caption" color="mutedText" numberOfLines={1}>
              {describeWheels(order)}
            </Typography>
          </Row>
        </Column>
      </Row>
      <Divider />
      <OrderRowFooter order={order} />
      {order.isPending ? (
        <Row>
          <PendingPill />
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: { rowGap: spacing.xxs },
});
