import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { fetchExport } from '../services/api/exports';

const MAX_BRANCH_NAME_LENGTH = 40;

function buildFileName({ kind, period, branch }) {
  const words = branch?.name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const branchSlug = [...words.join('-')].slice(0, MAX_BRANCH_NAME_LENGTH).join('');
  return `${[kind, branchSlug, period.from, period.to].filter(Boolean).join('_')}.xlsx`;
}

/** Downloads an export and opens the share sheet. Unmounting aborts the download. */
export function useExport() {
  const { share } = useAdapters();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function downloadAndShare(request) {
    const { kind, period, branch } = request;
    abortControllerRef.current = new AbortController();
    setProgress(0);
    const params = { ...period, branchId: branch?.id };
    const file = await fetchExport(kind, params, {
      signal: abortControllerRef.current.signal,
      onDownloadProgress: (event) => setProgress(event.progress ?? 0),
    });
    const namedBranch = request.isCompanyWide ? null : branch;
    const fileName = buildFileName({ kind, period, branch: namedBranch });
    await share.shareFile({ ...file, fileName });
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: downloadAndShare });
  return { shareExport: mutate, isPending, error, progress };
}
