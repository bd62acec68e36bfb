import { useActiveEntries } from '../../hooks/useQueueEntries';
import { formatCount } from '../../utils/plural';
import { IntroText } from '../auth/IntroText';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** `closingMemberships` are those in which the account is the last owner. */
export function DeletionEffects({ closingMemberships }) {
  const unsentCount = useActiveEntries().length;

  return (
    <>
      <IntroText title="Before you go">Deleting your account can’t be undone.</IntroText>
      {closingMemberships.map(({ companyId, companyName }) => (
        <Banner
          key={companyId}
          tone="danger"
          title={`This closes ${companyName}`}
          message="You’re its only owner, so its team and clients lose access too. To keep it open, make someone else an owner first."
        />
      ))}
      {unsentCount > 0 ? (
        <Banner title={`${formatCount(unsentCount, 'unsent change')} will be lost`} />
      ) : null}
      <ListCard>
        <ListRow
          icon="trash-outline"
          title="What is deleted"
          subtitle="Your sign-in phone number and e-mail, and your access to every workshop. You’re signed out on all devices."
        />
        <ListRow
          icon="archive-outline"
          title="What stays"
          subtitle="Each workshop keeps its orders, payments and client records, with your name where it appears on them."
        />
      </ListCard>
    </>
  );
}
