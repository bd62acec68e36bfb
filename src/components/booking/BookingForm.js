import { useState } from 'react';

import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useMoney } from '../../hooks/useMoney';
import { formatDuration } from '../../utils/dates';
import { formatStartingPrice } from '../priceList/servicePriceText';
import { ListCard } from '../ui/ListCard';
import { QueryView } from '../ui/QueryView';
import { BookingFooter } from './BookingFooter';
import { BookingFrame } from './BookingFrame';
import { ChoiceRow } from './ChoiceRow';
import { SlotGridSkeleton } from './SlotGrid';
import { SlotPicker } from './SlotPicker';
import { useSlotSelection } from './useSlotSelection';

/** `services` must not be empty. */
export function BookingForm({ appointmentId, services }) {
  const { formatAmount } = useMoney();
  const { branch, branches, selectBranch } = useCurrentBranch();
  const [serviceId, setServiceId] = useState(null);
  const service = services.find(({ id }) => id === serviceId) ?? services[0];
  const filters = { branchId: branch?.id, serviceIds: [service.id] };
  const selection = useSlotSelection(filters);
  // The session can end while the screen is mounted.
  if (!branch) return null;

  const request = { ...filters, id: appointmentId, start: selection.start };
  return (
    <BookingFrame
      onRefresh={selection.refetch}
      footer={<BookingFooter request={request} date={selection.date} service={service} />}
    >
      <ListCard>
        <ChoiceRow
          icon="location-outline"
          title="Branch"
          value={branch.id}
          onChange={selectBranch}
          options={branches.map(({ id, name, address }) => ({
            value: id,
            label: name,
            subtitle: address,
          }))}
        />
        <ChoiceRow
          icon="construct-outline"
          title="Service"
          value={service.id}
          onChange={setServiceId}
          options={services.map((option) => ({
            value: option.id,
            label: option.name,
            subtitle: `${formatDuration(option.durationMin)} · ${formatStartingPrice(option, formatAmount)}`,
          }))}
        />
      </ListCard>
      <QueryView query={selection.daysQuery} skeleton={<SlotGridSkeleton />}>
        {() => <SlotPicker selection={selection} branchPhone={branch.phone} />}
      </QueryView>
    </BookingFrame>
  );
}
