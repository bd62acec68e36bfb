import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';

/** `action` is `{label, onPress}` for the existing record, where the caller can offer one. */
export function PlateMatchNotice({ match: { owner, vehicle }, client, action }) {
  const isOtherOwner = owner.id !== client.id;
  return (
    <>
      <Banner
        title={`${owner.name} already has ${vehicle.make} with this plate`}
        message={isOtherOwner ? `If the car was sold, save it for ${client.name}.` : undefined}
      />
      {action ? <ActionButton variant="secondary" {...action} /> : null}
    </>
  );
}
