import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { renameChat } from '../../services/api/chats';
import { cacheChangedChat } from '../../services/chats/chatCache';
import { FormError } from '../forms/FormError';
import { FormTextField } from '../forms/FormTextField';
import { OnlineAction } from '../ui/OnlineAction';
import { teamChatSchema } from './teamChatSchema';

const nameSchema = teamChatSchema.pick({ name: true });

export function RenameChatForm({ chat, onSaved }) {
  const form = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: chat.name ?? '' },
  });
  const submitForm = useFormSubmit(form, async ({ name }) => {
    cacheChangedChat(await renameChat(chat.id, name));
    onSaved();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Chat name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <OnlineAction
        label="Save"
        offlineMessage="Reconnect to rename the chat"
        onPress={submitForm}
      />
    </>
  );
}
