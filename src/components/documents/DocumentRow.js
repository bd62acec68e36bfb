import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useSession } from '../../hooks/useSession';
import { useThemeColors } from '../../hooks/useThemeColors';
import { reportError } from '../../services/crashReports';
import { showToast } from '../../stores/toastStore';
import { TOUCH_TARGET } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** Prints or shares the result of `createDocument(record, session)`. */
export function DocumentRow({ title, subtitle, record, createDocument }) {
  const { printer } = useAdapters();
  const session = useSession();
  const documentName = title.toLowerCase();

  async function outputDocument(sendPrintable, failureMessage) {
    try {
      await sendPrintable(createDocument(record, session));
    } catch (error) {
      reportError(error);
      showToast(failureMessage, { tone: 'danger' });
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          <OutputButton
            icon="share-outline"
            label={`Share ${documentName} as PDF`}
            onPress={() =>
              outputDocument(printer.sharePdf, 'Couldn’t share the PDF. Please try again.')
            }
          />
          <OutputButton
            icon="print-outline"
            label={`Print ${documentName}`}
            color="onPrimary"
            fill="primary"
            onPress={() =>
              outputDocument(printer.printDocument, 'Couldn’t print. Try again, or share the PDF.')
            }
          />
        </>
      }
    />
  );
}

function OutputButton({ onPress, ...buttonProps }) {
  const colors = useThemeColors();
  const { isPending, runAction } = usePendingAction(onPress);
  if (!isPending) return <IconButton {...buttonProps} onPress={runAction} />;

  return (
    <ActivityIndicator
      accessibilityLabel="Preparing the document"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
