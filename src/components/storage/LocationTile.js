import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Typography } from '../ui/Typography';

const TILE_SIZE = 60;
const MAX_SHORT_CODE_LENGTH = 5;

export function LocationTile({ location }) {
  const colors = useThemeColors();
  return (
    <LinearGradient colors={colors.moneyCardGradient} style={styles.tile}>
      <Typography
        variant={location.length > MAX_SHORT_CODE_LENGTH ? 'label' : 'subheading'}
        color="primary"
        align="center"
      >
        {location}
      </Typography>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    maxWidth: '32%',
    minHeight: TILE_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
});
