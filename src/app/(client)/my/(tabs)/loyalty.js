import { ClientTabScreen } from '../../../../components/clientApp/ClientTabScreen';
import { LoyaltyRules } from '../../../../components/clientApp/LoyaltyRules';
import { PointsCard } from '../../../../components/clientApp/PointsCard';
import { renderLoyaltyEntry } from '../../../../components/loyalty/LoyaltyEntryRow';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { PagedList } from '../../../../components/ui/PagedList';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { SkeletonList } from '../../../../components/ui/SkeletonList';
import { useClientHome } from '../../../../hooks/useClientHome';
import { useLoyaltyEntries } from '../../../../hooks/useLoyaltyEntries';
import { useSession } from '../../../../hooks/useSession';

export default function OwnLoyaltyScreen() {
  return (
    <AccessGuard section="loyalty">
      <OwnLoyalty />
    </AccessGuard>
  );
}

function OwnLoyalty() {
  const homeQuery = useClientHome();
  const query = useLoyaltyEntries(useSession().user?.clientId);
  const points = homeQuery.data?.loyaltyPoints ?? null;
  const refetch = () => Promise.all([homeQuery.refetch(), query.refetch()]);

  return (
    <ClientTabScreen title="Loyalty" scroll={false}>
      <PagedList
        query={{ ...query, refetch }}
        items={query.items}
        renderItem={renderLoyaltyEntry}
        skeleton={<SkeletonList count={2} />}
        header={
          <>
            {homeQuery.isPending ? <Skeleton height={116} shape="moneyCard" /> : null}
            {points === null ? null : <PointsCard points={points} />}
            <LoyaltyRules />
            <SectionHeader title="History" />
          </>
        }
        empty={
          <EmptyView
            icon="star-outline"
            title="No points yet"
            message="Points that you earn and spend appear here."
          />
        }
      />
    </ClientTabScreen>
  );
}
