import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, spacing, TOUCH_TARGET } from '../../theme';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { MediaButton } from './MediaButton';

export function MediaHeader({ title, subtitle, right, onClose }) {
  return (
    <Row style={styles.header}>
      <MediaButton icon="close" label="Close" onPress={onClose} />
      <Column flex align="center">
        <Typography
          variant="subheading"
          color="onNavy"
          accessibilityRole="header"
          numberOfLines={1}
        >
          {title}
        </Typography>
        <Typography variant="caption" color="onNavyMuted" numberOfLines={1} aria-live="polite">
          {subtitle}
        </Typography>
      </Column>
      <View style={styles.right}>{right}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.sm },
  right: { minWidth: TOUCH_TARGET },
});
