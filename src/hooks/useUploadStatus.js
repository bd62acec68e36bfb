import { useUploadProgressStore } from '../stores/uploadProgressStore';

/** Describes the upload of a stored file. Returns null for media that the server has. */
export function useUploadStatus({ fileName, rejection }) {
  const progress = useUploadProgressStore((state) => state[fileName]);

  if (!fileName) return null;
  if (rejection) return { icon: 'alert-circle', label: 'Not uploaded', isRejected: true };
  if (progress === undefined) return { icon: 'time-outline', label: 'Waiting to upload' };
  return {
    icon: 'cloud-upload-outline',
    label: `Uploading ${Math.round(progress * 100)}%`,
    progress,
  };
}
