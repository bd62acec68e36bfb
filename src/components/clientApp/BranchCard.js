import { useNow } from '../../hooks/useNow';
import { openDialer } from '../../services/contactLinks';
import { formatPhone } from '../../utils/phone';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { describeBranch } from './clientText';

export function BranchCard({ branch }) {
  const now = useNow();

  return (
    <ListCard>
      <ListRow
        accessible
        icon="location-outline"
        title={describeBranch(branch, now)}
        subtitle={branch.address}
      />
      {branch.phone ? (
        <ListRow
          icon="call-outline"
          title="Call us"
          subtitle={formatPhone(branch.phone)}
          onPress={() => openDialer(branch.phone)}
        />
      ) : null}
    </ListCard>
  );
}
