import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccess } from '../../hooks/useAccess';
import { useSession } from '../../hooks/useSession';
import { TOUCH_TARGET } from '../../theme';
import { BranchSwitcher } from '../branches/BranchSwitcher';
import { ScanButton } from '../scanner/ScanButton';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { Column } from '../ui/Column';
import { DebouncedSearchField } from '../ui/DebouncedSearchField';
import { Row } from '../ui/Row';
import { TabHeader } from '../ui/TabHeader';
import { Typography } from '../ui/Typography';
import { OrderFilterSheet } from './OrderFilterSheet';
import { OrderViewChips } from './OrderViewChips';

export function OrderListHeader({ orderFilters, counts }) {
  const { search, scope, viewId, setSearch, selectView, selectTechnician } = orderFilters;
  const { isManager } = useAccess();
  const { branches } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasFilterOptions = isManager || branches.length > 1;

  return (
    <Column gap="sm">
      <TabHeader title="Orders" eyebrow={<BranchSwitcher />} right={<ScanButton />} />
      <ConnectionBanner showsQueue message="Showing saved orders" />
      <DebouncedSearchField
        accessibilityLabel="Client, phone, plate or number"
        placeholder="Client, plate or number"
        search={search}
        onSearch={setSearch}
        filterCount={isManager && scope.technicianId ? 1 : 0}
        onFilterPress={hasFilterOptions ? () => setIsSheetVisible(true) : undefined}
      />
      {search ? (
        <Row style={styles.searchScope}>
          <Typography variant="captionStrong" color="mutedText">
            Searching active and past orders
          </Typography>
        </Row>
      ) : (
        <OrderViewChips selectedId={viewId} counts={counts} onSelect={selectView} />
      )}
      <OrderFilterSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        technicianId={scope.technicianId}
        onSelectTechnician={selectTechnician}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // As tall as the chips that it replaces, so the list does not move.
  searchScope: { minHeight: TOUCH_TARGET },
});
