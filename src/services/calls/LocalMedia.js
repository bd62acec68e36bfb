import { createSerialRunner } from '../../utils/serialRunner';

// In a mesh the phone encodes the video once for each peer.
const VIDEO_CONSTRAINTS = { width: 640, height: 480, frameRate: 24 };
// The standard's name, and react-native-webrtc's.
const PERMISSION_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

export function isPermissionError(error) {
  return PERMISSION_ERROR_NAMES.includes(error.name);
}

/** The microphone and camera of one call, as separate streams so that the camera is optional. */
export class LocalMedia {
  streams = { audio: null, video: null };
  cameraError = null;
  isFrontCamera = true;
  isMuted = false;
  isReleased = false;
  runSerially = createSerialRunner();

  constructor(webRtc, onChange) {
    this.webRtc = webRtc;
    this.onChange = onChange;
  }

  getState() {
    const { cameraError, isFrontCamera, isMuted } = this;
    return { cameraStream: this.streams.video, cameraError, isFrontCamera, isMuted };
  }

  getMediaState() {
    return { isMuted: this.isMuted, isCameraOn: this.streams.video !== null };
  }

  getTrack(kind) {
    return this.streams[kind]?.getTracks()[0] ?? null;
  }

  async openMicrophone() {
    await this.openStream('audio', true);
    this.setMuted(this.isMuted);
  }

  setMuted(isMuted) {
    const track = this.getTrack('audio');
    if (track) track.enabled = !isMuted;
    this.isMuted = isMuted;
    this.onChange();
  }

  setCameraOn(isOn) {
    return this.runSerially(() => this.replaceCamera(isOn));
  }

  flipCamera() {
    return this.runSerially(async () => {
      if (!this.streams.video) return;
      this.isFrontCamera = !this.isFrontCamera;
      await this.replaceCamera(true);
    });
  }

  releaseDevices() {
    this.isReleased = true;
    this.closeStream('audio');
    this.closeStream('video');
  }

  async replaceCamera(isOn) {
    // Most phones cannot open both cameras at once.
    this.closeStream('video');
    this.cameraError = null;
    const facingMode = this.isFrontCamera ? 'user' : 'environment';
    try {
      if (isOn) await this.openStream('video', { ...VIDEO_CONSTRAINTS, facingMode });
    } catch (error) {
      this.cameraError = isPermissionError(error) ? 'denied' : 'unavailable';
    }
    this.onChange();
  }

  async openStream(kind, constraints) {
    if (this.isReleased) return;
    this.streams[kind] = await this.webRtc.getUserMedia({ [kind]: constraints });
    // The call can end while the permission prompt is open.
    if (this.isReleased) this.closeStream(kind);
  }

  closeStream(kind) {
    if (this.streams[kind]) this.webRtc.releaseStream(this.streams[kind]);
    this.streams[kind] = null;
  }
}
