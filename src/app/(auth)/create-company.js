import { CreateCompanyForm } from '../../components/companies/CreateCompanyForm';
import { startSession } from '../../services/session';
import { showToast } from '../../stores/toastStore';

async function openCreatedCompany(session) {
  await startSession(session);
  showToast('Workshop created');
}

export default function CreateCompanyScreen() {
  return <CreateCompanyForm onCreated={openCreatedCompany} />;
}
