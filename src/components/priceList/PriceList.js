import { router } from 'expo-router';
import { useState } from 'react';

import { usePriceList } from '../../hooks/usePriceList';
import { SettingsScreen } from '../settings/SettingsScreen';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { ServiceForm } from './ServiceForm';
import { ServiceGroup } from './ServiceGroup';
import { listMissingStarterServices } from './starterServices';

function openStarterList() {
  router.navigate('/settings/common-services');
}

export function PriceList() {
  const priceListQuery = usePriceList();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [editedService, setEditedService] = useState(null);
  const closeSheet = () => setIsSheetVisible(false);

  function openSheet(service) {
    setEditedService(service);
    setIsSheetVisible(true);
  }

  return (
    <SettingsScreen
      title="Price list"
      onRefresh={priceListQuery.refetch}
      action={
        priceListQuery.data && {
          label: 'Add service',
          icon: 'add',
          variant: priceListQuery.data.length > 0 ? 'primary' : 'secondary',
          onPress: () => openSheet(null),
        }
      }
    >
      <QueryView query={priceListQuery}>
        {(services) => <ServiceGroups services={services} onSelect={openSheet} />}
      </QueryView>
      <Sheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={editedService ? 'Edit service' : 'New service'}
        subtitle={editedService && 'Existing orders keep their prices.'}
      >
        <ServiceForm service={editedService} onSaved={closeSheet} />
      </Sheet>
    </SettingsScreen>
  );
}

function ServiceGroups({ services, onSelect }) {
  if (services.length === 0) {
    return (
      <EmptyView
        title="No services yet"
        message="Start from common wheel services and just type your prices."
        actionLabel="Price common services"
        onAction={openStarterList}
      />
    );
  }
  return (
    <>
      <ServiceGroup
        title="Services"
        services={services.filter(({ active }) => active)}
        onSelect={onSelect}
      />
      {listMissingStarterServices(services).length > 0 ? (
        <TextButton label="Add from common services" onPress={openStarterList} />
      ) : null}
      <ServiceGroup
        title="Archived"
        services={services.filter(({ active }) => !active)}
        onSelect={onSelect}
      />
    </>
  );
}
