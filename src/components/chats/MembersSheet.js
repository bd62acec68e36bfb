import { ROLE_LABELS } from '../../constants/roles';
import { ActionTile } from '../ui/ActionTile';
import { ActionTileRow } from '../ui/ActionTileRow';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const MEMBERSHIP_RULES = {
  order: 'For the owner, the branch’s managers and the assigned technician.',
  team: 'For everyone who works at this branch.',
  client: 'For the client, the owner and managers.',
};

export function MembersSheet({ chat, userId, visible, onClose, onOpenSheet }) {
  const isCustomChat = chat.kind === 'team' && !chat.branchId;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={chat.title}
      subtitle={isCustomChat ? 'Only its members can read this chat.' : MEMBERSHIP_RULES[chat.kind]}
    >
      {isCustomChat && chat.name ? (
        <ActionTileRow>
          <ActionTile
            icon="person-add-outline"
            label="Add"
            accessibilityLabel="Add colleagues"
            onPress={() => onOpenSheet('add')}
          />
          <ActionTile icon="create-outline" label="Rename" onPress={() => onOpenSheet('rename')} />
          <ActionTile icon="exit-outline" label="Leave" onPress={() => onOpenSheet('leave')} />
        </ActionTileRow>
      ) : null}
      <ListCard>
        {chat.members.map(({ id, name, role }) => (
          <ListRow
            key={id}
            title={id === userId ? `${name} (you)` : name}
            subtitle={ROLE_LABELS[role]}
            leading={<InitialsAvatar name={name} size={40} />}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
