import { useStorageItems } from '../../hooks/useStorage';
import { PreviewSection } from '../clientProfile/PreviewSection';
import { openStorageItem } from './storageNavigation';
import { StorageRow } from './StorageRow';

export function ClientStorageRow({ item }) {
  return <StorageRow item={item} title={item.branchName} onPress={() => openStorageItem(item)} />;
}

export function ClientStorageSection({ client }) {
  const query = useStorageItems({ clientId: client.id });
  const storedItems = query.items.filter(({ status }) => status === 'stored');
  const releasedItems = query.items.filter(({ status }) => status === 'released');

  return (
    <PreviewSection
      title="Storage"
      query={{ ...query, items: [...storedItems, ...releasedItems] }}
      link={{ label: 'All sets', href: `/clients/${client.id}/storage` }}
      emptyRow={{ icon: 'cube-outline', title: 'Nothing in storage' }}
    >
      {(items) => items.map((item) => <ClientStorageRow key={item.id} item={item} />)}
    </PreviewSection>
  );
}
