import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { useChatContacts } from '../../hooks/useChats';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CHAT_OVERVIEW_KEY, getOrCreateChat, restartQueries } from '../../services/chats/chatCache';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { FormError } from '../forms/FormError';
import { FormTextField } from '../forms/FormTextField';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { ActionButton } from '../ui/ActionButton';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { MemberIdsField } from './MemberIdsField';
import { teamChatSchema } from './teamChatSchema';

export function TeamChatForm() {
  const query = useChatContacts();
  const isOnline = useIsOnline();
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(teamChatSchema),
    defaultValues: { name: '', memberIds: [] },
  });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const guard = useDiscardGuard(isDirty);
  const submitForm = useFormSubmit(form, async (values) => {
    const chat = await getOrCreateChat({ kind: 'team', id, ...values });
    restartQueries(CHAT_OVERVIEW_KEY);
    guard.allowLeaving();
    router.replace(`/chats/${chat.id}`);
  });

  const footer = (
    <ScreenFooter>
      <FormError control={control} />
      <ActionButton
        label="Start chat"
        disabled={!isOnline}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </ScreenFooter>
  );

  return (
    <Screen
      header={<ScreenHeader title="New team chat" />}
      footer={query.data?.length ? footer : null}
    >
      <ConnectionBanner message="Reconnect to start a chat" />
      <QueryView query={query}>
        {(contacts) => <TeamChatFields control={control} contacts={contacts} />}
      </QueryView>
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

function TeamChatFields({ control, contacts }) {
  if (contacts.length === 0) {
    return (
      <EmptyView
        icon="people-outline"
        title="No colleagues yet"
        message="They appear here once they accept an invite to the workshop."
      />
    );
  }

  return (
    <>
      <FormTextField control={control} name="name" label="Chat name (optional)" />
      <SectionHeader title="Colleagues" />
      <MemberIdsField control={control} contacts={contacts} />
    </>
  );
}
