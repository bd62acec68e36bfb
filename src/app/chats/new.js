import { TeamChatForm } from '../../components/chats/TeamChatForm';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function NewTeamChatRoute() {
  return (
    <AccessGuard section="chats">
      <TeamChatForm />
    </AccessGuard>
  );
}
