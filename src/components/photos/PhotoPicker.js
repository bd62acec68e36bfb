import { FlatList, StyleSheet } from 'react-native';

import { PHOTO_KIND_LABELS } from '../../constants/photoKinds';
import { useThemeColors } from '../../hooks/useThemeColors';
import { PAGE_MARGIN, radius, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { MediaImage } from '../media/MediaImage';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/** Offers those of `photos` that have the kind of `selectedPhoto`. */
export function PhotoPicker({ photos, selectedPhoto, onSelect }) {
  const colors = useThemeColors();
  const kindLabel = PHOTO_KIND_LABELS[selectedPhoto.kind];

  function renderOption({ item, index }) {
    const isSelected = item.id === selectedPhoto.id;
    return (
      <Touchable
        accessibilityRole="radio"
        accessibilityLabel={`${kindLabel} photo ${index + 1}`}
        aria-checked={isSelected}
        onPress={() => onSelect(item)}
        style={[styles.option, { borderColor: isSelected ? colors.primary : colors.navy }]}
      >
        <Icon name="image-outline" size={28} color="onNavyMuted" />
        <MediaImage media={item} />
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      <Row wrap justify="space-between" style={styles.inset}>
        <Typography variant="bodyStrong" color="onNavy">
          {kindLabel}
        </Typography>
        <Typography variant="caption" color="onNavyMuted">
          {formatDateTime(selectedPhoto.takenAt)}
        </Typography>
      </Row>
      <FlatList
        horizontal
        accessibilityRole="radiogroup"
        data={photos.filter(({ kind }) => kind === selectedPhoto.kind)}
        renderItem={renderOption}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.inset}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
  option: {
    width: 72,
    height: 72,
    alignItems: 'center',
    borderWidth: 3,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
