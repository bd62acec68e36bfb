import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useChatContacts } from '../../hooks/useChats';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { addChatMembers } from '../../services/api/chats';
import { cacheChangedChat } from '../../services/chats/chatCache';
import { FormError } from '../forms/FormError';
import { EmptyView } from '../ui/EmptyView';
import { OnlineAction } from '../ui/OnlineAction';
import { QueryView } from '../ui/QueryView';
import { MemberIdsField } from './MemberIdsField';
import { teamChatSchema } from './teamChatSchema';

const membersSchema = teamChatSchema.pick({ memberIds: true });

export function AddMembersForm({ chat, onSaved }) {
  const query = useChatContacts();
  const form = useForm({ resolver: zodResolver(membersSchema), defaultValues: { memberIds: [] } });
  const submitForm = useFormSubmit(form, async ({ memberIds }) => {
    cacheChangedChat(await addChatMembers(chat.id, memberIds));
    onSaved();
  });
  const contacts = query.data?.filter(({ id }) => !chat.memberIds.includes(id));

  if (!contacts) return <QueryView query={query} />;
  if (contacts.length === 0) {
    return (
      <EmptyView
        icon="people-outline"
        title="Everyone is already here"
        message="New colleagues can be added once they accept an invite to the workshop."
      />
    );
  }

  return (
    <>
      <MemberIdsField control={form.control} contacts={contacts} />
      <FormError control={form.control} />
      <OnlineAction
        label="Add to chat"
        offlineMessage="Reconnect to add colleagues"
        onPress={submitForm}
      />
    </>
  );
}
