import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, TOUCH_TARGET } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Touchable } from '../ui/Touchable';
import { openPhoto } from './photoNavigation';

export function LastShotButton({ order, photo }) {
  const colors = useThemeColors();

  return (
    <Touchable accessibilityLabel="View last photo" onPress={() => openPhoto(order, photo)}>
      <View style={[styles.frame, { borderColor: colors.onNavy }]}>
        <MediaImage media={photo} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { height: TOUCH_TARGET, borderWidth: 2, borderRadius: radius.control, overflow: 'hidden' },
});
