import { useEmployees } from '../../hooks/useEmployees';
import { DividedList } from '../ui/DividedList';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { OptionRow } from '../ui/OptionRow';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { SkeletonList } from '../ui/SkeletonList';

/** Returns the branch's active staff, technicians first. Owners belong to every branch. */
function listAssignableEmployees(employees, branchId) {
  const branchEmployees = employees.filter(
    ({ active, role, branchIds }) => active && (role === 'owner' || branchIds.includes(branchId)),
  );
  return [
    ...branchEmployees.filter(({ role }) => role === 'technician'),
    ...branchEmployees.filter(({ role }) => role !== 'technician'),
  ];
}

/** Closes, then calls `onSelect` with `{id, name}`, or with null for "Not assigned". */
export function TechnicianSheet({ visible, onClose, branchId, selectedId, onSelect }) {
  // Also fetched while the sheet is closed, so that the names are cached for offline use.
  const employeesQuery = useEmployees();

  function selectTechnician(technician) {
    onClose();
    onSelect(technician);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="Technician">
      <QueryView query={employeesQuery} skeleton={<SkeletonList count={3} />}>
        {(employees) => (
          <DividedList accessibilityRole="radiogroup">
            {listAssignableEmployees(employees, branchId).map(({ id, name }) => (
              <OptionRow
                key={id}
                title={name}
                leading={<InitialsAvatar name={name} size={40} />}
                selected={id === selectedId}
                onPress={() => selectTechnician({ id, name })}
              />
            ))}
            <OptionRow
              title="Not assigned"
              icon="person-remove-outline"
              selected={!selectedId}
              onPress={() => selectTechnician(null)}
            />
          </DividedList>
        )}
      </QueryView>
    </Sheet>
  );
}
