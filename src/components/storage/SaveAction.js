import { FormError } from '../forms/FormError';
import { Banner } from '../ui/Banner';
import { OnlineAction } from '../ui/OnlineAction';

/** The submit button of a storage form, below whatever stopped the last save. */
export function SaveAction({ control, occupant, label, ...buttonProps }) {
  return (
    <>
      <FormError control={control} />
      {occupant ? (
        <Banner title={`${occupant.location} already holds ${occupant.clientName}’s set`} />
      ) : null}
      <OnlineAction
        label={occupant ? `${label} anyway` : label}
        offlineMessage="Saving needs a connection"
        {...buttonProps}
      />
    </>
  );
}
