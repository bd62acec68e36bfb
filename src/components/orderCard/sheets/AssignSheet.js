import { TechnicianSheet } from '../../orders/TechnicianSheet';
import { assignTechnician } from '../orderActions';

export function AssignSheet({ order, onClose }) {
  return (
    <TechnicianSheet
      visible
      branchId={order.branchId}
      selectedId={order.technicianId}
      onSelect={(technician) => assignTechnician(order, technician)}
      onClose={onClose}
    />
  );
}
