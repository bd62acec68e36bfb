import { createVehicle, updateVehicle } from '../../services/clients/clientWrites';
import { Sheet } from '../ui/Sheet';
import { VehicleForm } from './VehicleForm';

/**
 * Adds a vehicle to `client`, or edits `vehicle`.
 * @param {object} props
 * @param {(vehicle: object) => void} props.onSaved
 * @param {string} props.duplicateVerb Starts the label of the button for a known plate.
 * @param {(vehicle: object) => void} props.onSelectVehicle For a plate that `client` already has.
 * @param {(owner: object, vehicle: object) => void} [props.onSelectOwner] For another client's.
 */
export function VehicleSheet({
  visible,
  onClose,
  client,
  vehicle,
  onSaved,
  duplicateVerb,
  onSelectVehicle,
  onSelectOwner,
}) {
  async function saveVehicle(values) {
    const savedVehicle = vehicle
      ? await updateVehicle(client, vehicle, values)
      : await createVehicle(client, values);
    onClose();
    onSaved(savedVehicle);
  }

  function createAction(recordName, selectRecord) {
    return {
      label: `${duplicateVerb} ${recordName}`,
      onPress: () => {
        onClose();
        selectRecord();
      },
    };
  }

  function getMatchAction(match) {
    if (match.owner.id === client.id) {
      return createAction(match.vehicle.make, () => onSelectVehicle(match.vehicle));
    }
    if (!onSelectOwner) return null;
    return createAction(match.owner.name, () => onSelectOwner(match.owner, match.vehicle));
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      subtitle={client.name}
    >
      <VehicleForm
        key={vehicle?.id}
        client={client}
        defaultValues={{ make: vehicle?.make ?? '', plate: vehicle?.plate ?? '' }}
        onSubmit={saveVehicle}
        getMatchAction={getMatchAction}
      />
    </Sheet>
  );
}
