import { create } from 'zustand';

/** Maps the name of each file that is being uploaded to its progress, from 0 to 1. */
export const useUploadProgressStore = create(() => ({}));

export function setUploadProgress(fileName, progress) {
  useUploadProgressStore.setState({ [fileName]: progress });
}

export function clearUploadProgress(fileName) {
  useUploadProgressStore.setState(({ [fileName]: _progress, ...others }) => others, true);
}
