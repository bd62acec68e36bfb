import { useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { showToast } from '../../stores/toastStore';
import { openClient } from '../clients/clientNavigation';
import { VehicleSheet } from '../clients/VehicleSheet';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { PlateTag } from '../ui/PlateTag';
import { SectionHeader } from '../ui/SectionHeader';

export function VehiclesSection({ client }) {
  const { isManager } = useAccess();
  const [editor, setEditor] = useState(null);
  const openEditor = (vehicle) => setEditor({ vehicle });

  return (
    <>
      <SectionHeader
        title="Vehicles"
        actionLabel="Add vehicle"
        onAction={isManager ? () => openEditor(null) : undefined}
      />
      <ListCard>
        {client.vehicles.length === 0 ? (
          <ListRow icon="car-outline" title="No vehicles yet" color="mutedText" />
        ) : null}
        {client.vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            icon="car-outline"
            title={vehicle.make}
            trailing={vehicle.plate ? <PlateTag plate={vehicle.plate} /> : null}
            chevron={isManager}
            onPress={isManager ? () => openEditor(vehicle) : undefined}
          />
        ))}
      </ListCard>
      <VehicleSheet
        visible={editor !== null}
        onClose={() => setEditor(null)}
        client={client}
        vehicle={editor?.vehicle}
        onSaved={() => showToast('Vehicle saved')}
        duplicateVerb="Open"
        onSelectVehicle={openEditor}
        onSelectOwner={openClient}
      />
    </>
  );
}
