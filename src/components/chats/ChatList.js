import { useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { useChatList } from '../../hooks/useChats';
import { useSession } from '../../hooks/useSession';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyView } from '../ui/EmptyView';
import { FloatingButton } from '../ui/FloatingButton';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';
import { openNewTeamChat } from './chatNavigation';
import { ChatRow } from './ChatRow';
import { SocketBanner } from './SocketBanner';

const TEAM_HINT = 'Start a chat with one colleague or several.';
const ALL_FILTER = { label: 'All', hint: TEAM_HINT };
const FILTERS = [
  ALL_FILTER,
  { kind: 'order', label: 'Orders', hint: 'Open an order and tap Chat to discuss it.' },
  { kind: 'team', label: 'Team', hint: TEAM_HINT },
  {
    kind: 'client',
    label: 'Clients',
    hint: 'Clients write from their app. To write first, tap Chat on a client’s profile.',
  },
];

export function ChatList() {
  const { company } = useSession();
  const { isManager } = useAccess();
  const [{ kind, hint }, setFilter] = useState(ALL_FILTER);
  const query = useChatList(kind);
  const filters = FILTERS.filter((filter) => isManager || filter.kind !== 'client');
  // On a small phone the floating button would cover Retry.
  const hasLoadFailed = !query.data && (query.isError || query.isPaused);

  return (
    <Screen
      scroll={false}
      header={<TabHeader title="Chats" eyebrow={company?.name} />}
      floatingButton={
        hasLoadFailed ? null : <FloatingButton label="New team chat" onPress={openNewTeamChat} />
      }
    >
      <SocketBanner />
      <ChipRow>
        {filters.map((filter) => (
          <Chip
            key={filter.label}
            label={filter.label}
            selected={filter.kind === kind}
            onPress={() => setFilter(filter)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={kind}
        query={query}
        items={query.items}
        renderItem={({ item }) => <ChatRow chat={item} />}
        empty={
          <EmptyView
            icon="chatbubbles-outline"
            title={kind ? `No ${kind} chats yet` : 'No chats yet'}
            message={hint}
            actionLabel={kind && 'Show all chats'}
            onAction={() => setFilter(ALL_FILTER)}
          />
        }
      />
    </Screen>
  );
}
