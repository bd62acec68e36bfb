import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useOrderPhotos } from '../../hooks/useOrderPhotos';
import { PAGE_MARGIN, spacing } from '../../theme';
import { MediaHeader } from '../media/MediaHeader';
import { MediaScreen } from '../media/MediaScreen';
import { EmptyView } from '../ui/EmptyView';
import { Screen } from '../ui/Screen';
import { navigateBack, ScreenHeader } from '../ui/ScreenHeader';
import { CompareSlider } from './CompareSlider';
import { OrderMediaRoute } from './OrderMediaRoute';
import { findPhotoPair } from './photoPair';
import { PhotoPicker } from './PhotoPicker';

export function CompareScreen() {
  return <OrderMediaRoute>{(order) => <PhotoComparison order={order} />}</OrderMediaRoute>;
}

function PhotoComparison({ order }) {
  const photos = useOrderPhotos(order);
  const [selectedIds, setSelectedIds] = useState({});
  const photoPair = findPhotoPair(photos, selectedIds);

  function selectPhoto({ kind, id }) {
    setSelectedIds({ ...selectedIds, [kind]: id });
  }

  if (!photoPair) {
    return (
      <Screen header={<ScreenHeader title="Before and after" />}>
        <EmptyView
          icon="images-outline"
          title="Nothing to compare yet"
          message="This order needs both a before and an after photo."
          actionLabel="Go back"
          onAction={navigateBack}
        />
      </Screen>
    );
  }

  return (
    <MediaScreen>
      <MediaHeader title="Before and after" subtitle="Drag to compare" onClose={navigateBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.slider}>
          <CompareSlider {...photoPair} aspectRatio={1} />
        </View>
        <PhotoPicker photos={photos} selectedPhoto={photoPair.before} onSelect={selectPhoto} />
        <PhotoPicker photos={photos} selectedPhoto={photoPair.after} onSelect={selectPhoto} />
      </ScrollView>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.lg },
  slider: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
});
