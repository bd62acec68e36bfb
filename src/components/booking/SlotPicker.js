import { formatMonth } from '../../utils/dates';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { CallWorkshopView } from './CallWorkshopView';
import { DayStrip } from './DayStrip';
import { CancellationNote } from './CancellationNote';
import { SlotGrid, SlotGridSkeleton } from './SlotGrid';

/** `selection` is the result of `useSlotSelection`, with its days loaded. */
export function SlotPicker({ selection, branchPhone }) {
  const { days, date, starts, start, slotsQuery } = selection;
  if (!date) {
    return (
      <CallWorkshopView
        icon="calendar-outline"
        title="No free times"
        message="Nothing is free here for this service in the next 90 days."
        phone={branchPhone}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={formatMonth(date, { month: 'long' })}
        actionLabel="First free slot"
        onAction={selection.selectFirstFreeSlot}
      />
      <DayStrip days={days} date={date} onSelect={selection.selectDate} />
      <QueryView query={slotsQuery} skeleton={<SlotGridSkeleton />}>
        {() =>
          starts.length === 0 ? (
            <EmptyView icon="time-outline" title="This day is full" message="Choose another day." />
          ) : (
            <>
              <SlotGrid starts={starts} selectedStart={start} onSelect={selection.selectStart} />
              <CancellationNote start={start} />
            </>
          )
        }
      </QueryView>
    </>
  );
}
