import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';

const ALL_BRANCHES_OPTION = { value: null, label: 'All branches', icon: 'business-outline' };

export function listBranchOptions(branches) {
  const options = branches.map(({ id, name, address }) => ({
    value: id,
    label: name,
    subtitle: address,
    icon: 'location-outline',
  }));
  return [...options, ALL_BRANCHES_OPTION];
}

/** A header control; with one branch, a plain label. `onChange` receives null for all branches. */
export function BranchSwitcher({ onChange, allowsAllBranches = true }) {
  const { branch, branches, isAllBranches, selectBranch } = useCurrentBranch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!branch) return null;

  if (branches.length === 1) {
    return (
      <Row gap="xs" style={styles.eyebrow}>
        <Icon name="location" size={14} color="accent" />
        <Typography variant="captionStrong" color="accent" numberOfLines={1} style={styles.name}>
          {branch.name}
        </Typography>
      </Row>
    );
  }

  function changeBranch(nextBranchId) {
    selectBranch(nextBranchId);
    onChange?.(nextBranchId);
  }

  const options = listBranchOptions(branches).filter(({ value }) => allowsAllBranches || value);
  const branchId = isAllBranches && allowsAllBranches ? null : branch.id;
  const label = branchId ? branch.name : ALL_BRANCHES_OPTION.label;
  return (
    <>
      <TextButton
        inline
        label={label}
        accessibilityLabel={`Branch: ${label}`}
        icon="location"
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
        style={styles.eyebrow}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Branch"
        options={options}
        value={branchId}
        onChange={changeBranch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the title below it, and must receive those touches.
  eyebrow: { maxWidth: '100%', zIndex: 1 },
  name: { flexShrink: 1 },
});
