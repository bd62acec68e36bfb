import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { ROLE_LABELS } from '../../constants/roles';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueEntries } from '../../hooks/useQueueEntries';
import { useSession } from '../../hooks/useSession';
import { switchCompany } from '../../services/api/account';
import { startSession } from '../../services/session';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/plural';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/SkeletonList';
import { StatusPill } from '../ui/StatusPill';

async function openCompany(companyId) {
  const session = await switchCompany(companyId);
  await startSession(session);
  showToast(`Switched to ${session.company.name}`);
}

export function WorkshopsSection({ membershipsQuery }) {
  const isOnline = useIsOnline();
  const unsentCount = useQueueEntries().entries.length;

  return (
    <Column gap="md">
      <SectionHeader title="Workshops" />
      {unsentCount > 0 ? (
        <Banner
          title={formatCount(unsentCount, 'unsent change')}
          message="If you open another workshop, sending waits until you’re back in this one."
        />
      ) : null}
      <QueryView query={membershipsQuery} skeleton={<SkeletonList count={1} />}>
        {(memberships) => (
          <MembershipList
            memberships={memberships}
            unsentCount={unsentCount}
            disabled={!isOnline}
          />
        )}
      </QueryView>
      <ListCard>
        <ListRow
          icon="key-outline"
          title="Join with a code"
          disabled={!isOnline}
          onPress={() => router.navigate('/account/join-company')}
        />
        <ListRow
          icon="add"
          title="Create a workshop"
          disabled={!isOnline}
          onPress={() => router.navigate('/account/create-company')}
        />
      </ListCard>
    </Column>
  );
}

function MembershipList({ memberships, unsentCount, disabled }) {
  const currentCompanyId = useSession().company?.id;
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: openCompany });
  const [targetCompanyId, setTargetCompanyId] = useState(null);
  const requestSwitch = unsentCount > 0 ? setTargetCompanyId : mutate;
  if (memberships.length === 0) return null;

  return (
    <>
      {error ? <Banner tone="danger" title={getErrorMessage(error)} /> : null}
      <ListCard>
        {memberships.map(({ companyId, companyName, role }) => (
          <ListRow
            key={companyId}
            icon="storefront-outline"
            title={companyName}
            subtitle={ROLE_LABELS[role]}
            trailing={
              companyId === currentCompanyId ? (
                <StatusPill tone="warning" label="Current" />
              ) : (
                <ActionButton
                  compact
                  variant="secondary"
                  label="Switch"
                  accessibilityLabel={`Switch to ${companyName}`}
                  loading={isPending && variables === companyId}
                  disabled={disabled || isPending}
                  onPress={() => requestSwitch(companyId)}
                />
              )
            }
          />
        ))}
      </ListCard>
      <ConfirmSheet
        visible={targetCompanyId !== null}
        onClose={() => setTargetCompanyId(null)}
        title="Switch workshop?"
        message={`${formatCount(unsentCount, 'unsent change')} will stay on this phone until you’re back in this workshop.`}
        confirmLabel="Yes, switch"
        onConfirm={() => openCompany(targetCompanyId)}
      />
    </>
  );
}
