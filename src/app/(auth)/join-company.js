import { JoinCompanyForm } from '../../components/companies/JoinCompanyForm';
import { startSession } from '../../services/session';
import { showToast } from '../../stores/toastStore';

async function openJoinedCompany(session) {
  await startSession(session);
  showToast(`You joined ${session.company.name}`);
}

export default function JoinCompanyScreen() {
  return <JoinCompanyForm onJoined={openJoinedCompany} />;
}
