import { usePushStore } from '../../stores/pushStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { switchCompany } from '../api/account';
import { startSession } from '../session';

/** Resolves to false when the push was addressed to an account that has since signed out. */
async function enterMembership({ companyId, userId }) {
  if (useSessionStore.getState().profile.user.id === userId) return true;

  const session = await switchCompany(companyId);
  if (session.user.id !== userId) return false;
  await startSession(session);
  showToast(`Switched to ${session.company.name}`);
  return true;
}

/** Stores the tap instead of navigating, because another role's routes need a render first. */
export async function handlePushTap(data) {
  if (!data?.userId) return;
  try {
    if (await enterMembership(data)) usePushStore.setState({ tappedPush: data });
  } catch (error) {
    showErrorToast(error);
  }
}
