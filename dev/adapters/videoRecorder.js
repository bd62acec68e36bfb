let recorderPromise = null;

// The browser build of expo-camera cannot record.
export const videoRecorder = {
  async recordVideo() {
    recorderPromise = navigator.mediaDevices
      .getUserMedia({ audio: true, video: true })
      .then((stream) => new window.MediaRecorder(stream, { mimeType: 'video/mp4' }));
    const recorder = await recorderPromise;
    recorder.start();

    const { data } = await new Promise((resolve) => {
      recorder.ondataavailable = resolve;
    });
    recorder.stream.getTracks().forEach((track) => track.stop());
    return URL.createObjectURL(data);
  },
  stopRecording: async () => (await recorderPromise).stop(),
};
