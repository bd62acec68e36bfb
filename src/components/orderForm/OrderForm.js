import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { DamageField } from '../damage/DamageField';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AssignmentRows } from './AssignmentRows';
import { ClientSection } from './ClientSection';
import { DeductionsRow } from './DeductionsRow';
import { DueDateRow } from './DueDateRow';
import { SaveErrorBanner } from './SaveErrorBanner';
import { ServicesSection } from './ServicesSection';
import { TextRow } from './TextRow';
import { WheelsSection } from './WheelsSection';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {ReturnType<typeof import('./useOrderForm').useOrderForm>} props.orderForm
 * @param {string} props.submitLabel
 * @param {(values: object) => Promise<void>} props.onSubmit
 * @param {() => void} [props.onChangeClient]
 * @param {(owner: object, vehicle: object) => void} [props.onSelectOwner] For a known plate.
 */
export function OrderForm({
  title,
  orderForm,
  submitLabel,
  onSubmit,
  onChangeClient,
  onSelectOwner,
}) {
  const { form, client, guard, pricingRules, total } = orderForm;
  const { control } = form;
  const { formatAmount } = useMoney();
  const submitForm = useFormSubmit(form, onSubmit, { fieldNames: { technicianId: 'technician' } });

  return (
    <Screen
      header={
        <Column gap="sm">
          <ScreenHeader title={title} />
          <SaveErrorBanner control={control} />
        </Column>
      }
      footer={
        <ScreenFooter label="Total" amount={formatAmount(total)}>
          <ActionButton label={submitLabel} onPress={submitForm} />
        </ScreenFooter>
      }
    >
      <ConnectionBanner />
      <ClientSection
        control={control}
        client={client}
        onChangeClient={onChangeClient}
        onSelectOwner={onSelectOwner}
      />
      <WheelsSection control={control} />
      <ServicesSection control={control} />
      <ListCard>
        <AssignmentRows control={control} />
        <DueDateRow control={control} />
        <DeductionsRow control={control} pricingRules={pricingRules} />
        <TextRow
          form={form}
          name="finish"
          title="Finish"
          hint="Colour or coating, like satin graphite"
        />
        <TextRow
          multiline
          form={form}
          name="note"
          title="Staff note"
          hint="The client doesn’t see this"
        />
      </ListCard>
      <DamageField control={control} />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
