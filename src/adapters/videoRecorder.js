export const videoRecorder = {
  /**
   * Resolves with the file's URI after `stopRecording`, or when it reaches `maxFileSize` bytes.
   * @param {import('expo-camera').CameraView} camera
   */
  async recordVideo(camera, maxFileSize) {
    // H.264: the iOS default is HEVC, which many Android phones cannot decode.
    const { uri } = await camera.recordAsync({ codec: 'avc1', maxFileSize });
    return uri;
  },
  stopRecording: (camera) => camera.stopRecording(),
};
