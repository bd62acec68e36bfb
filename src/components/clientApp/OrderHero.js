import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { getRimColor } from '../orders/OrderThumbnail';
import { StagePill } from '../orders/StagePill';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { WheelIllustration } from '../ui/WheelIllustration';
import { STAGE_SENTENCES } from './clientText';

/** A card with the order's latest photo and its stage, followed by `children`. */
export function OrderHero({ order, onPress, children }) {
  const colors = useThemeColors();
  const latestPhoto = order.photos.at(-1);

  return (
    <Card padding="md" onPress={onPress}>
      <View style={[styles.frame, { backgroundColor: colors.border }]}>
        <WheelIllustration size={128} rimColor={getRimColor(order.finish ?? '')} />
        {latestPhoto ? <MediaImage media={latestPhoto} variant="full" /> : null}
      </View>
      <Row>
        <Typography flex variant="subheading">
          {STAGE_SENTENCES[order.stage]}
        </Typography>
        <StagePill stage={order.stage} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 7 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
