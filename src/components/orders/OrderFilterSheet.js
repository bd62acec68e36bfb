import { StyleSheet } from 'react-native';

import { useAccess } from '../../hooks/useAccess';
import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useEmployees } from '../../hooks/useEmployees';
import { listBranchOptions } from '../branches/BranchSwitcher';
import { ActionButton } from '../ui/ActionButton';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { Typography } from '../ui/Typography';

export function OrderFilterSheet({ visible, onClose, technicianId, onSelectTechnician }) {
  const { isManager } = useAccess();
  const { branchId, branches, selectBranch } = useCurrentBranch();
  const employeesQuery = useEmployees({ enabled: isManager });

  function listTechnicianOptions(employees) {
    const isInBranch = ({ role, branchIds }) =>
      !branchId || role === 'owner' || branchIds.includes(branchId);
    const options = employees
      .filter((employee) => isInBranch(employee) || employee.id === technicianId)
      .map(({ id, name }) => ({ value: id, label: name }));
    return [{ value: null, label: 'Anyone' }, ...options];
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="Filters">
      {branches.length > 1 ? (
        <ChipGroup
          title="Branch"
          options={listBranchOptions(branches)}
          value={branchId}
          onChange={selectBranch}
        />
      ) : null}
      {isManager ? (
        <QueryView query={employeesQuery} skeleton={<Skeleton height={64} shape="control" />}>
          {(employees) => (
            <ChipGroup
              title="Technician"
              options={listTechnicianOptions(employees)}
              value={technicianId}
              onChange={onSelectTechnician}
            />
          )}
        </QueryView>
      ) : null}
      <ActionButton label="Show orders" onPress={onClose} />
    </Sheet>
  );
}

function ChipGroup({ title, options, value, onChange }) {
  return (
    <Column gap="xs">
      <Typography variant="captionStrong" color="mutedText">
        {title}
      </Typography>
      <Row wrap style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
