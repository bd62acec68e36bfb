import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVoicePlaybackScope } from '../../hooks/useVoicePlayback';
import { JoinCallBanner } from '../calls/JoinCallBanner';
import { Screen } from '../ui/Screen';
import { Composer } from './Composer';
import { PinnedOrder } from './PinnedOrder';
import { SocketBanner } from './SocketBanner';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';

export function Thread({ chat, user, isTab }) {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  useVoicePlaybackScope();

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.thread}
    >
      <Screen
        scroll={false}
        header={
          <>
            <ThreadHeader chat={chat} user={user} isTab={isTab} />
            {chat.order ? <PinnedOrder order={chat.order} /> : null}
            <SocketBanner />
            <JoinCallBanner chatId={chat.id} />
          </>
        }
      >
        <ThreadMessages chat={chat} user={user} />
      </Screen>
      <Composer chatId={chat.id} bottomInset={bottomInset} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});
