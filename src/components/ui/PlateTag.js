import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius } from '../../theme';
import { Typography } from './Typography';

/** @param {{plate: string}} props */
export function PlateTag({ plate }) {
  const colors = useThemeColors();
  return (
    <View style={[styles.tag, { borderColor: colors.text }]}>
      <Typography variant="label" numberOfLines={1} style={styles.text}>
        {plate}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 7, paddingVertical: 1, borderWidth: 1, borderRadius: radius.tag },
  text: { letterSpacing: 0.5 },
});
