import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme';
import { getHomePath } from '../../services/homePath';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

export function navigateBack() {
  // A screen opened from a link or a notification has no history.
  if (router.canGoBack()) router.back();
  else router.replace(getHomePath());
}

/** @param {{title: string, subtitle?: import('react').ReactNode, right?: import('react').ReactNode, onBack?: () => void}} props */
export function ScreenHeader({ title, subtitle, right, onBack = navigateBack }) {
  return (
    <Row>
      <IconButton icon="arrow-back" label="Back" onPress={onBack} />
      <Column flex align="center">
        <Typography variant="subheading" accessibilityRole="header" numberOfLines={1}>
          {title}
        </Typography>
        {typeof subtitle === 'string' ? (
          <Typography variant="caption" color="mutedText" numberOfLines={1}>
            {subtitle}
          </Typography>
        ) : (
          subtitle
        )}
      </Column>
      <Row justify="flex-end" style={styles.right}>
        {right}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  right: { minWidth: TOUCH_TARGET },
});
