import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { showToast } from '../../stores/toastStore';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Typography } from '../ui/Typography';

/** `children` appear above the code. Without `shareMessage` the card has no share button. */
export function JoinCodeCard({ code, caption, shareMessage, children }) {
  const { share } = useAdapters();

  async function copyCode() {
    await setStringAsync(code);
    showToast('Code copied');
  }

  return (
    <Card padding="xxl" gap="lg">
      {children}
      <Typography
        fit
        selectable
        variant="display"
        align="center"
        testID="invite-code"
        style={styles.code}
      >
        {code}
      </Typography>
      <Typography color="mutedText" align="center">
        {caption}
      </Typography>
      <Column gap="sm">
        <ActionButton
          variant="secondary"
          icon="copy-outline"
          label="Copy code"
          onPress={copyCode}
        />
        {shareMessage ? (
          <ActionButton
            variant="secondary"
            icon="share-outline"
            label="Share code"
            onPress={() => share.shareText(shareMessage)}
          />
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
