import { router } from 'expo-router';

import { getErrorMessage } from '../../utils/errors';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/SkeletonList';

const PREVIEW_ROW_COUNT = 3;

/**
 * The first rows of a paged query, with a link to the whole list.
 * @param {object} props
 * @param {{label: string, href: string}} props.link
 * @param {{icon: string, title: string}} props.emptyRow
 * @param {(items: object[]) => import('react').ReactNode} props.children
 */
export function PreviewSection({ title, query, link, emptyRow, children }) {
  const items = query.items.slice(0, PREVIEW_ROW_COUNT);
  const hasMoreItems = query.hasNextPage || query.items.length > PREVIEW_ROW_COUNT;

  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={link.label}
        onAction={hasMoreItems ? () => router.navigate(link.href) : undefined}
      />
      {items.length > 0 ? children(items) : null}
      <QueryStatus query={query} emptyRow={emptyRow} />
    </>
  );
}

function describeError(error) {
  if (error.code !== 'network') return { tone: 'danger', title: getErrorMessage(error) };
  return {
    tone: 'neutral',
    icon: 'cloud-offline-outline',
    title: 'The full history needs a connection',
  };
}

function QueryStatus({ query, emptyRow }) {
  if (!query.data && query.error) {
    return (
      <Banner
        {...describeError(query.error)}
        actionLabel="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  if (!query.data) return <SkeletonList count={1} />;
  if (query.items.length > 0) return null;
  return (
    <ListCard>
      <ListRow {...emptyRow} color="mutedText" />
    </ListCard>
  );
}
