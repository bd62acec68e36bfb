import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

/** @param {{title: string, actionLabel?: string, onAction?: () => void, right?: import('react').ReactNode}} props */
export function SectionHeader({ title, actionLabel, onAction, right }) {
  return (
    <Row>
      <Typography flex variant="subheading" accessibilityRole="header">
        {title}
      </Typography>
      {actionLabel && onAction ? (
        <TextButton inline label={actionLabel} onPress={onAction} style={styles.action} />
      ) : (
        right
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'flex-end' },
});
