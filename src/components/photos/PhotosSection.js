import { FlatList, StyleSheet } from 'react-native';

import { useOrderPhotos } from '../../hooks/useOrderPhotos';
import { PAGE_MARGIN, spacing } from '../../theme';
import { isOrderOpen } from '../../utils/orderRules';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { openCamera, openComparison, openPhoto } from './photoNavigation';
import { findPhotoPair } from './photoPair';
import { PhotoTile } from './PhotoTile';

export function PhotosSection({ order, onOpenPhoto = openPhoto, onCompare = openComparison }) {
  const photos = useOrderPhotos(order);
  if (photos.length === 0) return isOrderOpen(order) ? <NoPhotosCard order={order} /> : null;

  return (
    <Column gap="md">
      <SectionHeader
        title="Photos"
        actionLabel={findPhotoPair(photos) ? 'Compare' : null}
        onAction={() => onCompare(order)}
      />
      <FlatList
        horizontal
        data={photos}
        renderItem={({ item, index }) => (
          <PhotoTile photo={item} number={index + 1} onPress={() => onOpenPhoto(order, item)} />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      />
    </Column>
  );
}

function NoPhotosCard({ order }) {
  return (
    <ListCard>
      <ListRow
        icon="images-outline"
        title="No photos yet"
        subtitle="Show the wheels before and after"
        onPress={() => openCamera(order)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -PAGE_MARGIN },
  tiles: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
});
