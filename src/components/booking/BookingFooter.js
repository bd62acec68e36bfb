import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { createAppointment } from '../../services/appointmentWrites';
import { showToast } from '../../stores/toastStore';
import { PAGE_MARGIN, spacing } from '../../theme';
import { getErrorMessage, getFieldErrorMessage } from '../../utils/errors';
import { isPricedPerOrder } from '../../utils/orderRules';
import { getLowestPrice, hasDiameterPrices } from '../priceList/servicePriceText';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { ScreenFooter } from '../ui/ScreenFooter';
import { formatShortStart } from './visitText';

function getSlotKey({ branchId, serviceIds, start }) {
  return [branchId, ...serviceIds, start].join();
}

function getPriceLabel(service) {
  const unitText = isPricedPerOrder(service) ? 'Per order' : 'Per wheel';
  return hasDiameterPrices(service) ? `${unitText}, from` : unitText;
}

export function BookingFooter({ request, date, service }) {
  const isOnline = useIsOnline();
  const { formatAmount } = useMoney();
  const [failure, setFailure] = useState(null);
  const { start } = request;
  const slotKey = getSlotKey(request);
  // A refetch clears `start` when the slot is taken, and the reason must remain visible.
  const isFailureVisible =
    failure !== null && failure.date === date && (!start || failure.slotKey === slotKey);

  async function bookVisit() {
    setFailure(null);
    try {
      const appointment = await createAppointment(request);
      // After a lost response, a repeated id returns the appointment of the first request.
      if (getSlotKey(appointment) === slotKey) showToast('Visit booked');
      else showToast('Your first choice was already booked for you', { tone: 'warning' });
      router.replace(`/my/visits/${appointment.id}`);
    } catch (error) {
      const [fieldCode] = Object.values(error.fields ?? {});
      const message = fieldCode ? getFieldErrorMessage(fieldCode) : getErrorMessage(error);
      setFailure({ date, slotKey, message });
    }
  }

  return (
    <>
      {isFailureVisible ? (
        <Banner tone="danger" title={failure.message} style={styles.error} />
      ) : null}
      <ScreenFooter label={getPriceLabel(service)} amount={formatAmount(getLowestPrice(service))}>
        <ActionButton
          label={start ? `Book ${formatShortStart(start)}` : 'Choose a time'}
          disabled={!start || !isOnline}
          onPress={bookVisit}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: PAGE_MARGIN, marginVertical: spacing.sm },
});
