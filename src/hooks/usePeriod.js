import { useState } from 'react';

import { getBranchToday } from '../utils/dates';
import { PERIOD_PRESETS } from '../utils/periods';
import { useCurrentBranch } from './useCurrentBranch';

/** Returns the props of `PeriodChips`. `preset` is null for a custom period. */
export function usePeriod(initialPreset = 'week', initialPeriod = null) {
  const { branch, branches, isAllBranches } = useCurrentBranch();
  const [{ preset, customPeriod }, setSelection] = useState({
    preset: initialPreset,
    customPeriod: initialPreset ? null : initialPeriod,
  });
  // The latest local date includes every branch's newest payments.
  const today = (isAllBranches ? branches : [branch])
    .map((selectedBranch) => getBranchToday(selectedBranch))
    .sort()
    .at(-1);

  return {
    today,
    preset,
    period: customPeriod ?? { from: PERIOD_PRESETS[preset].getStartDate(today), to: today },
    onSelectPreset: (nextPreset) => setSelection({ preset: nextPreset }),
    onSelectPeriod: (period) => setSelection({ preset: null, customPeriod: period }),
  };
}
