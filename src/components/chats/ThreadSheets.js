import { leaveChat } from '../../services/api/chats';
import { CHAT_OVERVIEW_KEY, restartQueries } from '../../services/chats/chatCache';
import { showToast } from '../../stores/toastStore';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { navigateBack } from '../ui/ScreenHeader';
import { Sheet } from '../ui/Sheet';
import { AddMembersForm } from './AddMembersForm';
import { MembersSheet } from './MembersSheet';
import { RenameChatForm } from './RenameChatForm';

/** @param {{sheetName: 'members' | 'add' | 'rename' | 'leave' | null}} props */
export function ThreadSheets({ chat, userId, sheetName, onChange }) {
  const closeSheet = () => onChange(null);
  const showMembers = () => onChange('members');

  async function leaveThread() {
    await leaveChat(chat.id);
    restartQueries(CHAT_OVERVIEW_KEY);
    showToast('You left the chat');
    navigateBack();
  }

  return (
    <>
      <MembersSheet
        chat={chat}
        userId={userId}
        visible={sheetName === 'members'}
        onClose={closeSheet}
        onOpenSheet={onChange}
      />
      <Sheet
        visible={sheetName === 'add'}
        onClose={closeSheet}
        title="Add colleagues"
        subtitle="They will also see the earlier messages."
      >
        <AddMembersForm chat={chat} onSaved={showMembers} />
      </Sheet>
      <Sheet
        visible={sheetName === 'rename'}
        onClose={closeSheet}
        title="Rename chat"
        subtitle="Leave it empty to show the members’ names."
      >
        <RenameChatForm chat={chat} onSaved={closeSheet} />
      </Sheet>
      <ConfirmSheet
        visible={sheetName === 'leave'}
        onClose={closeSheet}
        title="Leave this chat?"
        message="You won’t see its messages unless a member adds you again."
        confirmLabel="Leave chat"
        variant="danger"
        onConfirm={leaveThread}
      />
    </>
  );
}
