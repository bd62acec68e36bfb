import { useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useExport } from '../../hooks/useExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePeriod } from '../../hooks/usePeriod';
import { expandToMonths, formatPeriod } from '../../utils/periods';
import { PeriodChips } from '../money/PeriodChips';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { OptionRow } from '../ui/OptionRow';
import { Typography } from '../ui/Typography';
import { listExportOptions } from './exportOptions';
import { ExportStatus } from './ExportStatus';

export function ExportForm({ initialKind, initialPreset, initialPeriod }) {
  const options = listExportOptions(useAccess());
  const isOnline = useIsOnline();
  const { branch: currentBranch, isAllBranches } = useCurrentBranch();
  const periodProps = usePeriod(initialPreset, initialPeriod);
  const [kind, setKind] = useState(initialKind);
  const { shareExport, ...status } = useExport();

  const period = kind === 'salaries' ? expandToMonths(periodProps.period) : periodProps.period;
  const branch = isAllBranches ? null : currentBranch;
  const isCompanyWide = options.some((option) => option.kind === kind && option.isCompanyWide);
  const branchLabel = branch && !isCompanyWide ? branch.name : 'All branches';

  return (
    <Column gap="md">
      <ListCard>
        {options.map((option) => (
          <OptionRow
            key={option.kind}
            title={option.title}
            subtitle={option.subtitle}
            icon={option.icon}
            selected={option.kind === kind}
            disabled={status.isPending}
            onPress={() => setKind(option.kind)}
          />
        ))}
      </ListCard>
      <PeriodChips {...periodProps} disabled={status.isPending} />
      <Typography color="mutedText" align="center">
        {`${formatPeriod(period)} · ${branchLabel}`}
      </Typography>
      <ExportStatus isOnline={isOnline} {...status} />
      <ActionButton
        label="Share Excel file"
        icon="share-outline"
        loading={status.isPending}
        disabled={!isOnline}
        onPress={() => shareExport({ kind, period, branch, isCompanyWide })}
      />
    </Column>
  );
}
