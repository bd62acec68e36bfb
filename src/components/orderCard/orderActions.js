// These writes have no form or confirmation to show an error in, so a toast reports the result.

import { STAGES } from '../../constants/stages';
import { reportError } from '../../services/crashReports';
import { changeStage, updateOrder } from '../../services/orders/orderWrites';
import { showToast } from '../../stores/toastStore';
import { ApiError, getErrorMessage } from '../../utils/errors';

async function showWriteResult(writePromise, successMessage) {
  try {
    await writePromise;
    showToast(successMessage);
  } catch (error) {
    if (!(error instanceof ApiError)) reportError(error);
    showToast(getErrorMessage(error), { tone: 'danger' });
  }
}

export function moveOrder(order, stage) {
  return showWriteResult(changeStage(order, stage), `Stage: ${STAGES[stage].label}`);
}

export async function assignTechnician(order, technician) {
  if ((technician?.id ?? null) === order.technicianId) return;

  const message = technician ? `Assigned to ${technician.name}` : 'Technician removed';
  await showWriteResult(updateOrder(order, { technician }), message);
}
