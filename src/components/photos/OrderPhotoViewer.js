import { useState } from 'react';

import { PHOTO_KIND_LABELS } from '../../constants/photoKinds';
import { useAccess } from '../../hooks/useAccess';
import { useOrderPhotos } from '../../hooks/useOrderPhotos';
import { useSession } from '../../hooks/useSession';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { removePhoto } from '../../services/photos/photoWrites';
import { showToast } from '../../stores/toastStore';
import { formatDateTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { ImagePage } from '../media/ImagePage';
import { MediaButton } from '../media/MediaButton';
import { MediaHeader } from '../media/MediaHeader';
import { MediaViewer } from '../media/MediaViewer';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyView } from '../ui/EmptyView';
import { Screen } from '../ui/Screen';
import { navigateBack, ScreenHeader } from '../ui/ScreenHeader';

export function OrderPhotoViewer({ order, initialPhotoId }) {
  const photos = useOrderPhotos(order);
  const { isManager } = useAccess();
  const userId = useSession().user?.id;
  const [photoToDelete, setPhotoToDelete] = useState(null);

  async function confirmDeletion() {
    await removePhoto(order, photoToDelete);
    showToast('Photo deleted');
    if (photos.length === 1) navigateBack();
  }

  function renderHeader(photo) {
    const canDelete = isManager || photo.takenBy === userId;
    return (
      <MediaHeader
        title={PHOTO_KIND_LABELS[photo.kind]}
        subtitle={formatDateTime(photo.takenAt)}
        onClose={navigateBack}
        right={
          canDelete ? (
            <MediaButton
              icon="trash-outline"
              label="Delete photo"
              onPress={() => setPhotoToDelete(photo)}
            />
          ) : null
        }
      />
    );
  }

  if (photos.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Photos" />}>
        <EmptyView icon="images-outline" title="This order has no photos" />
      </Screen>
    );
  }

  return (
    <>
      <MediaViewer
        items={photos}
        initialId={initialPhotoId}
        renderHeader={renderHeader}
        renderCaption={(photo) => <UploadBanner photo={photo} />}
        renderPage={(photo, pageProps) => (
          <ImagePage
            media={photo}
            label={`${PHOTO_KIND_LABELS[photo.kind]} photo`}
            {...pageProps}
          />
        )}
      />
      <ConfirmSheet
        visible={photoToDelete !== null}
        onClose={() => setPhotoToDelete(null)}
        title="Delete this photo?"
        message="It will be removed from the order for everyone."
        confirmLabel="Delete"
        variant="danger"
        onConfirm={confirmDeletion}
      />
    </>
  );
}

function UploadBanner({ photo }) {
  const status = useUploadStatus(photo);
  if (!status) return null;
  if (!status.isRejected) return <Banner icon={status.icon} title={status.label} />;

  return <Banner tone="danger" title={status.label} message={getErrorMessage(photo.rejection)} />;
}
