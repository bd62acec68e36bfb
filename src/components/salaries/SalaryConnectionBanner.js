import { useAccess } from '../../hooks/useAccess';
import { ConnectionBanner } from '../shell/ConnectionBanner';

export function SalaryConnectionBanner() {
  const { isOwner } = useAccess();
  const message = isOwner ? 'Salaries can’t be changed offline' : 'Figures may be out of date';
  return <ConnectionBanner message={message} />;
}
