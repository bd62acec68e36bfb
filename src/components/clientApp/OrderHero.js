import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { getRimColor } from '../orders/OrderThumbnail';
import { StagePill } from '../orders/StagePill';
import { CompareSlider } from '../photos/CompareSlider';
import { findPhotoPair } from '../photos/photoPair';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { WheelIllustration } from '../ui/WheelIllustration';
import { STAGE_SENTENCES } from './clientText';

const ASPECT_RATIO = 7 / 4;

/** A card with the order's photo comparison or latest photo, its stage, and `children`. */
export function OrderHero({ order, onPress, children }) {
  const photoPair = findPhotoPair(order.photos);
  const details = (
    <>
      <Row>
        <Typography flex variant="subheading">
          {STAGE_SENTENCES[order.stage]}
        </Typography>
        <StagePill stage={order.stage} />
      </Row>
      {children}
    </>
  );

  if (!photoPair) {
    return (
      <Card padding="md" onPress={onPress}>
        <LatestPhoto order={order} />
        {details}
      </Card>
    );
  }

  // A screen reader cannot focus a slider that is nested in a button.
  return (
    <Card padding="md">
      <CompareSlider {...photoPair} aspectRatio={ASPECT_RATIO} />
      {onPress ? (
        <Touchable onPress={onPress} style={styles.details}>
          {details}
        </Touchable>
      ) : (
        details
      )}
    </Card>
  );
}

function LatestPhoto({ order }) {
  const colors = useThemeColors();
  const latestPhoto = order.photos.at(-1);

  return (
    <View style={[styles.frame, { backgroundColor: colors.border }]}>
      <WheelIllustration size={128} rimColor={getRimColor(order.finish ?? '')} />
      {latestPhoto ? <MediaImage media={latestPhoto} variant="full" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  frame: {
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
