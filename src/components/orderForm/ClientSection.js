import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useHasPendingFigures } from '../../hooks/useQueueEntries';
import { formatCount } from '../../utils/plural';
import { VehicleSheet } from '../clients/VehicleSheet';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';

/** The selected vehicle is included even when the client's profile could not be loaded. */
function listVehicles(client, selectedVehicle) {
  const isMissing = selectedVehicle && !client.vehicles.some(({ id }) => id === selectedVehicle.id);
  return isMissing ? [...client.vehicles, selectedVehicle] : client.vehicles;
}

export function ClientSection({ control, client, onChangeClient, onSelectOwner }) {
  const { field } = useController({ control, name: 'vehicle' });
  const [isAddingVehicle, setIsAddingVehicle] = useState(false);
  const hasPendingFigures = useHasPendingFigures(client.id);
  const selectedId = field.value?.id;

  return (
    <Card gap="xs">
      <Row>
        <InitialsAvatar name={client.name} />
        <Column flex gap="xxs">
          <Typography variant="bodyStrong" numberOfLines={2}>
            {client.name}
          </Typography>
          <Typography variant="caption" color="mutedText">
            {formatCount(client.orderCount, 'order')} · {formatCount(client.loyaltyPoints, 'point')}
            {hasPendingFigures ? ' before sync' : null}
          </Typography>
        </Column>
        {onChangeClient ? (
          <TextButton label="Change" accessibilityLabel="Change client" onPress={onChangeClient} />
        ) : null}
      </Row>
      <Row wrap style={styles.chips}>
        {listVehicles(client, field.value).map((vehicle) => (
          <Chip
            key={vehicle.id}
            label={[vehicle.make, vehicle.plate].filter(Boolean).join(' · ')}
            selected={vehicle.id === selectedId}
            trailingIcon={vehicle.id === selectedId ? 'close' : undefined}
            onPress={() => field.onChange(vehicle.id === selectedId ? null : vehicle)}
          />
        ))}
        <Chip
          icon="add"
          label="Vehicle"
          accessibilityLabel="Add vehicle"
          onPress={() => setIsAddingVehicle(true)}
        />
      </Row>
      <VehicleSheet
        visible={isAddingVehicle}
        onClose={() => setIsAddingVehicle(false)}
        client={client}
        onSaved={field.onChange}
        duplicateVerb="Use"
        onSelectVehicle={field.onChange}
        onSelectOwner={onSelectOwner}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
