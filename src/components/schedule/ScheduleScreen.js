import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useAccess } from '../../hooks/useAccess';
import { useWeekAppointments } from '../../hooks/useAppointments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { showToast } from '../../stores/toastStore';
import { formatWeekday, getIsoDate, toOffsetIsoString } from '../../utils/dates';
import { buildDaySchedule, listWeekDates } from '../../utils/schedule';
import { openNewAppointment } from '../appointments/appointmentNavigation';
import { OFFLINE_MESSAGE } from '../appointments/appointmentText';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { DayGrid } from './DayGrid';
import { GridSkeleton } from './GridSkeleton';
import { ScheduleHeader } from './ScheduleHeader';
import { WeekOverview } from './WeekOverview';

// An empty date selects today, so a screen that stays mounted overnight advances with it.
const paramsSchema = z.object({
  date: z.iso.date().catch(''),
  view: z.enum(['day', 'week']).catch('day'),
});

export function ScheduleScreen({ branch }) {
  const { date: selectedDate, view } = paramsSchema.parse(useLocalSearchParams());
  const { isManager } = useAccess();
  const isOnline = useIsOnline();
  const now = toOffsetIsoString(useNow(), branch.utcOffsetMinutes);
  const today = getIsoDate(now);
  const date = selectedDate || today;
  const weekQuery = useWeekAppointments(branch.id, date);
  const days = listWeekDates(date).map((weekDate) =>
    buildDaySchedule(branch, weekDate, weekQuery.data ?? []),
  );
  const selectedDay = days.find((day) => day.date === date);
  const isClosedDay = view === 'day' && !selectedDay.visibleRange;

  function showDate(nextDate, nextView = view) {
    router.setParams({ date: nextDate === today ? '' : nextDate, view: nextView });
  }

  function bookSlot(slot) {
    if (isOnline) openNewAppointment({ ...slot, branchId: branch.id });
    else showToast('Booking needs a connection', { tone: 'warning' });
  }

  function renderSchedule() {
    if (view === 'week') {
      return (
        <WeekOverview
          key={`${branch.id}/${days[0].date}`}
          days={days}
          today={today}
          onSelectDate={(nextDate) => showDate(nextDate, 'day')}
          onRefresh={weekQuery.refetch}
        />
      );
    }
    if (isClosedDay) {
      return (
        <EmptyView
          icon="moon-outline"
          title={`Closed on ${formatWeekday(date, 'long')}`}
          message="Choose another day to book."
          actionLabel="See the week"
          onAction={() => showDate(date, 'week')}
        />
      );
    }
    return (
      <DayGrid
        key={`${branch.id}/${date}`}
        day={selectedDay}
        now={now}
        onSelectSlot={isManager ? bookSlot : null}
        onRefresh={weekQuery.refetch}
      />
    );
  }

  return (
    <Screen
      scroll={isClosedDay || !weekQuery.data}
      header={
        <ScheduleHeader
          date={date}
          today={today}
          view={view}
          onChangeDate={showDate}
          onChangeView={(nextView) => showDate(date, nextView)}
        />
      }
    >
      <ConnectionBanner message={OFFLINE_MESSAGE} />
      <QueryView query={weekQuery} skeleton={view === 'day' ? <GridSkeleton /> : null}>
        {renderSchedule}
      </QueryView>
    </Screen>
  );
}
