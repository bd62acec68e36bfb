import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { retryEntry } from '../../services/offlineQueue';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { describeEntry, describeRejection } from './entryText';

export async function requestRetry(entry) {
  try {
    await retryEntry(entry.id);
    showToast('Trying again', { tone: 'info' });
  } catch (error) {
    showToast(getErrorMessage(error), { tone: 'danger' });
  }
}

export function EntryCard({ entry, onDiscard }) {
  const isOnline = useIsOnline();
  const { formatAmount } = useMoney();
  const description = describeEntry(entry, formatAmount);
  const discardLabel = `Discard: ${description.title}`;
  // Money that was taken is always sent, unless the server has refused it.
  const hasDiscardIcon = !entry.rejection && entry.type !== 'createPayment';

  return (
    <ListCard>
      <Column>
        <ListRow
          {...description}
          trailing={
            hasDiscardIcon ? (
              <IconButton icon="trash-outline" label={discardLabel} onPress={onDiscard} />
            ) : null
          }
        />
        {entry.rejection ? (
          <Column gap="md" style={styles.rejection}>
            <Banner tone="danger" title={describeRejection(entry.rejection)} />
            <Row>
              <ActionButton
                flex
                compact
                variant="secondary"
                label="Discard"
                accessibilityLabel={discardLabel}
                onPress={onDiscard}
              />
              <ActionButton
                flex
                compact
                label="Retry"
                accessibilityLabel={`Retry: ${description.title}`}
                disabled={!isOnline}
                onPress={() => requestRetry(entry)}
              />
            </Row>
          </Column>
        ) : null}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  rejection: { paddingBottom: spacing.lg },
});
