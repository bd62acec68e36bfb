import { StyleSheet } from 'react-native';

import { useMoney } from '../../hooks/useMoney';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { LocationTile } from './LocationTile';
import { describeContents, describePeriod } from './storageText';

function getFeeCaption({ status, fee, balance }) {
  if (status === 'stored') return 'so far';
  if (balance > 0) return balance < fee ? 'part paid' : 'unpaid';
  return fee > 0 ? 'paid' : 'no fee';
}

/** In a list of one client's sets, pass the branch's name as `title`. `onPress` is optional. */
export function StorageRow({ item, title, onPress }) {
  const { formatAmount } = useMoney();
  return (
    <Card padding="md" testID="storage-row" onPress={onPress}>
      <Row gap="md">
        <LocationTile location={item.location} />
        <Column flex gap="xxs">
          <Row wrap align="flex-start" justify="flex-end">
            <Column gap="xxs" style={styles.description}>
              <Typography variant="bodyStrong" numberOfLines={2}>
                {title ?? item.clientName}
              </Typography>
              <Typography variant="caption" color="mutedText" numberOfLines={2}>
                {describeContents(item)}
              </Typography>
            </Column>
            <Column align="flex-end" style={styles.fee}>
              <Typography fit variant="subheading">
                {formatAmount(item.fee)}
              </Typography>
              <Typography variant="micro" color={item.balance > 0 ? 'danger' : 'mutedText'}>
                {getFeeCaption(item)}
              </Typography>
            </Column>
          </Row>
          <Typography variant="caption" color="mutedText">
            {describePeriod(item)}
          </Typography>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long fee wraps to its own line before the description gets narrower than flexBasis.
  description: { flexGrow: 1, flexBasis: 88 },
  fee: { maxWidth: '100%' },
});
