import { StyleSheet } from 'react-native';

import { addDaysToIsoDate, formatDate, formatMonth } from '../../utils/dates';
import { listWeekDates } from '../../utils/schedule';
import { BranchSwitcher } from '../branches/BranchSwitcher';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TabHeader } from '../ui/TabHeader';
import { Typography } from '../ui/Typography';
import { DayTile } from './DayTile';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

export function ScheduleHeader({ date, today, view, onChangeDate, onChangeView }) {
  const weekDates = listWeekDates(date);
  return (
    <Column gap="xxs">
      <TabHeader
        title={formatMonth(date, { month: 'long' })}
        eyebrow={<BranchSwitcher allowsAllBranches={false} />}
        right={
          <SegmentedControl
            options={VIEW_OPTIONS}
            value={view}
            onChange={onChangeView}
            style={styles.viewControl}
          />
        }
      />
      <Row gap="none">
        <Typography flex variant="captionStrong" color="mutedText">
          {formatDate(weekDates[0])} – {formatDate(weekDates.at(-1))}
        </Typography>
        <IconButton
          icon="chevron-back"
          size={34}
          label="Previous week"
          onPress={() => onChangeDate(addDaysToIsoDate(date, -7))}
        />
        <Chip label="Today" onPress={() => onChangeDate(today)} />
        <IconButton
          icon="chevron-forward"
          size={34}
          label="Next week"
          onPress={() => onChangeDate(addDaysToIsoDate(date, 7))}
        />
      </Row>
      {view === 'day' ? (
        <Row gap="xs">
          {weekDates.map((weekDate) => (
            <DayTile
              key={weekDate}
              date={weekDate}
              selected={weekDate === date}
              isToday={weekDate === today}
              onPress={() => onChangeDate(weekDate)}
              style={styles.dayTile}
            />
          ))}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  viewControl: { width: 128 },
  dayTile: { flexBasis: 0, minWidth: 0 },
});
