import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { postHandoverConfirmation, postHandoverRejection } from '../../services/api/cash';
import { invalidateCash } from '../../services/cashCache';
import { showToast } from '../../stores/toastStore';
import {
  createAmountSchema,
  createOptionalTextSchema,
  MAX_NOTE_LENGTH,
} from '../../utils/fieldSchemas';
import { getFirstName } from '../../utils/names';
import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Sheet } from '../ui/Sheet';
import { describeDifference, describeHandover } from './cashText';
import { OnlineSubmitButton } from '../forms/OnlineSubmitButton';

const OFFLINE_MESSAGE = 'Handovers need a connection';

const rejectionSchema = z.object({ note: createOptionalTextSchema(MAX_NOTE_LENGTH) });

function createConfirmationSchema(expectedAmount, currencyDigits) {
  return rejectionSchema
    .extend({ countedAmount: createAmountSchema(currencyDigits) })
    .refine(({ countedAmount, note }) => countedAmount === expectedAmount || note !== null, {
      path: ['note'],
      error: 'Explain the difference',
    });
}

/** @param {{handover: object, initialDecision: 'confirm' | 'reject', onClose: () => void}} props */
export function HandoverDecisionSheet({ handover, initialDecision, onClose }) {
  const { formatAmount } = useMoney();
  const [decision, setDecision] = useState(initialDecision);
  const subject = describeHandover(handover, formatAmount);
  const isConfirming = decision === 'confirm';
  return (
    <Sheet visible title={isConfirming ? subject : `Reject ${subject}?`} onClose={onClose}>
      <Column gap="lg">
        {isConfirming ? (
          <>
            <ConfirmationForm handover={handover} onDecided={onClose} />
            <ActionButton
              label="Reject instead"
              variant="secondary"
              onPress={() => setDecision('reject')}
            />
          </>
        ) : (
          <RejectionForm handover={handover} onDecided={onClose} />
        )}
      </Column>
    </Sheet>
  );
}

function ConfirmationForm({ handover, onDecided }) {
  const { currency, currencyDigits, formatAmount, formatAmountInput, parseAmount } = useMoney();
  const form = useForm({
    resolver: zodResolver(createConfirmationSchema(handover.amount, currencyDigits)),
    defaultValues: { countedAmount: formatAmountInput(handover.amount), note: '' },
  });
  const { control } = form;
  const draftAmount = parseAmount(useWatch({ control, name: 'countedAmount' }));
  const hasDifference = draftAmount !== null && draftAmount !== handover.amount;

  const submitConfirmation = useFormSubmit(form, async ({ countedAmount, note }) => {
    // The note field is hidden while the amounts match, but keeps its text.
    const request = { countedAmount, note: countedAmount === handover.amount ? null : note };
    await postHandoverConfirmation(handover.id, request).finally(invalidateCash);
    showToast('Handover confirmed');
    onDecided();
  });

  return (
    <>
      <FormAmountField
        control={control}
        name="countedAmount"
        label="Counted amount"
        currency={currency}
        hint="Count the cash first. A confirmation is final."
      />
      {hasDifference ? (
        <>
          <DifferenceBanner handover={handover} countedAmount={draftAmount} />
          <FormTextField control={control} name="note" label="Note" />
        </>
      ) : null}
      <OnlineSubmitButton
        offlineMessage={OFFLINE_MESSAGE}
        control={control}
        label={draftAmount === null ? 'Confirm' : `Confirm ${formatAmount(draftAmount)}`}
        onPress={submitConfirmation}
      />
    </>
  );
}

function DifferenceBanner({ handover, countedAmount }) {
  const { formatAmount } = useMoney();
  const name = getFirstName(handover.employeeName);
  const isShort = countedAmount < handover.amount;
  return (
    <Banner
      title={describeDifference({ ...handover, countedAmount }, formatAmount)}
      message={
        isShort ? `Stays in ${name}’s cash to hand over` : `Comes off ${name}’s next handover`
      }
    />
  );
}

function RejectionForm({ handover, onDecided }) {
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { note: '' } });
  const submitRejection = useFormSubmit(form, async (request) => {
    await postHandoverRejection(handover.id, request).finally(invalidateCash);
    showToast('Handover rejected');
    onDecided();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="note"
        label="Reason (optional)"
        hint={`The payments return to ${getFirstName(handover.employeeName)}’s cash to hand over.`}
      />
      <OnlineSubmitButton
        offlineMessage={OFFLINE_MESSAGE}
        control={form.control}
        label="Reject handover"
        variant="danger"
        onPress={submitRejection}
      />
    </>
  );
}
