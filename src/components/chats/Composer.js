import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTypingSignal } from '../../hooks/useChatPresence';
import { useDraft } from '../../hooks/useChats';
import { useThemeColors } from '../../hooks/useThemeColors';
import { saveDraft, sendMessage } from '../../services/chats/chatSession';
import { PAGE_MARGIN, radius, spacing, TOUCH_TARGET } from '../../theme';
import { formatCount } from '../../utils/plural';
import { AttachButton } from '../chatMedia/AttachButton';
import { VoiceRecorder } from '../chatMedia/VoiceRecorder';
import { BareTextInput } from '../ui/BareTextInput';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

const MAX_MESSAGE_LENGTH = 4000;

function getLengthError(text) {
  // The server counts code points, whereas `length` counts an emoji twice.
  const excessCount = [...text].length - MAX_MESSAGE_LENGTH;
  if (excessCount <= 0) return null;
  return `The limit is 4,000. Remove ${formatCount(excessCount, 'character')}.`;
}

export function Composer({ chatId, bottomInset }) {
  const colors = useThemeColors();
  const draft = useDraft(chatId);
  const signalTyping = useTypingSignal(chatId);
  const [isRecording, setIsRecording] = useState(false);
  const text = draft.trim();
  const lengthError = getLengthError(text);
  const sendContent = (content) => sendMessage(chatId, content);

  function updateDraft(newDraft) {
    saveDraft(chatId, newDraft);
    signalTyping(newDraft);
  }

  function sendText() {
    sendContent({ kind: 'text', text });
    updateDraft('');
  }

  return (
    <View
      style={[
        styles.composer,
        { backgroundColor: colors.surface, borderTopColor: colors.border },
        { paddingBottom: bottomInset + spacing.md },
      ]}
    >
      <FieldMessage error={lengthError} />
      <Row align="flex-end" justify="flex-end">
        {isRecording ? null : (
          <>
            <AttachButton onSend={sendContent} />
            <BareTextInput
              multiline
              accessibilityLabel="Message"
              placeholder="Message"
              value={draft}
              onChangeText={updateDraft}
              style={[styles.input, { borderColor: lengthError ? colors.danger : colors.border }]}
            />
          </>
        )}
        {text ? (
          <IconButton
            icon="arrow-up"
            label="Send"
            fill="primary"
            color="onPrimary"
            disabled={Boolean(lengthError)}
            onPress={sendText}
          />
        ) : (
          <VoiceRecorder onSend={sendContent} onRecordingChange={setIsRecording} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 3 * TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
});
