import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { listHourMarks, SLOT_MINUTES, toWallClock } from '../../utils/schedule';
import { Column } from '../ui/Column';
import { Typography } from '../ui/Typography';
import { getRangeStyle, GUTTER_WIDTH } from './gridMetrics';

function getLabelRange(minute) {
  return { start: minute - SLOT_MINUTES / 2, end: minute + SLOT_MINUTES / 2 };
}

export function HourGutter({ date, visibleRange }) {
  return (
    <View aria-hidden style={styles.gutter}>
      {listHourMarks(visibleRange).map((minute) => (
        <Column
          key={minute}
          justify="center"
          style={getRangeStyle(getLabelRange(minute), visibleRange)}
        >
          <Typography fit variant="micro" color="mutedText" style={styles.label}>
            {formatTime(toWallClock(date, minute))}
          </Typography>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { width: GUTTER_WIDTH },
  label: { marginRight: spacing.xxs },
});
