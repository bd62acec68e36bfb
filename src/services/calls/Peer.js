import { createSerialRunner } from '../../utils/serialRunner';

const INTERRUPTED_STATES = ['disconnected', 'failed'];

/**
 * The connection to one other participant. Only one side of a pair ever offers, so offers cannot
 * collide. Audio and video are always negotiated, so switching the camera needs no new offer.
 */
export class Peer {
  isClosed = false;
  offerId = 0;
  pendingCandidates = [];
  remoteMediaState = { isMuted: false, isCameraOn: false };
  videoStream = null;
  runSerially = createSerialRunner();

  constructor({ webRtc, iceServers, localMedia, isOfferer, sendSignal, onChange, onError }) {
    Object.assign(this, { webRtc, localMedia, isOfferer, sendSignal, onChange, onError });
    this.connection = webRtc.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.connection.onicecandidate = ({ candidate }) => {
      // The queue keeps a candidate behind the description that it belongs to.
      if (candidate) this.enqueueTask(() => sendSignal({ candidate }));
    };
    this.connection.ontrack = ({ track }) => {
      if (track.kind !== 'video') return;
      this.videoStream = webRtc.createStream(track);
      onChange();
    };
    this.connection.onconnectionstatechange = () => {
      if (INTERRUPTED_STATES.includes(this.connection.connectionState)) this.restartIce();
      onChange();
    };
  }

  get isConnected() {
    return this.connection.connectionState === 'connected';
  }

  getState() {
    const { isMuted, isCameraOn } = this.remoteMediaState;
    const videoStream = isCameraOn ? this.videoStream : null;
    return { isConnected: this.isConnected, isMuted, videoStream };
  }

  openConnection() {
    if (this.isOfferer) {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
    }
    this.publishLocalMedia();
    if (this.isOfferer) this.enqueueTask(() => this.sendOffer());
  }

  closeConnection() {
    this.isClosed = true;
    Object.assign(this.connection, { ontrack: null, onconnectionstatechange: null });
    if (this.videoStream) this.webRtc.releaseStream(this.videoStream);
    this.connection.close();
  }

  publishLocalMedia() {
    this.sendSignal({ mediaState: this.localMedia.getMediaState() });
    this.enqueueTask(() => this.attachTracks());
  }

  /** Repeats, on both sides, the signals that were lost while this side's socket was down. */
  resumeSignaling() {
    this.sendSignal({ isResumed: true });
    this.repeatSignals();
  }

  repeatSignals() {
    this.publishLocalMedia();
    if (!this.isConnected) this.restartIce();
  }

  restartIce() {
    if (this.isOfferer) this.enqueueTask(() => this.sendOffer({ iceRestart: true }));
    else this.sendSignal({ needsIceRestart: true });
  }

  handleSignal(signal) {
    if (signal.description) this.enqueueTask(() => this.applyDescription(signal));
    if (signal.candidate) this.enqueueTask(() => this.addCandidate(signal.candidate));
    if (signal.needsIceRestart && this.isOfferer) this.restartIce();
    if (signal.isResumed) this.repeatSignals();
    if (signal.mediaState) {
      this.remoteMediaState = signal.mediaState;
      this.onChange();
    }
  }

  enqueueTask(task) {
    this.runSerially(async () => {
      if (!this.isClosed) await task();
    }).catch((error) => {
      // Closing the connection rejects the operation in progress.
      if (!this.isClosed) this.onError(error);
    });
  }

  async attachTracks() {
    for (const transceiver of this.connection.getTransceivers()) {
      const track = this.localMedia.getTrack(transceiver.receiver.track.kind);
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(track);
    }
  }

  async sendOffer(options) {
    this.offerId += 1;
    await this.sendDescription(await this.connection.createOffer(options), this.offerId);
  }

  async sendDescription(description, offerId) {
    await this.connection.setLocalDescription(description);
    this.sendSignal({ description, offerId });
  }

  async applyDescription({ description, offerId }) {
    const isStaleAnswer = this.isOfferer && offerId !== this.offerId;
    if (isStaleAnswer) return;

    await this.connection.setRemoteDescription(description);
    for (const candidate of this.pendingCandidates.splice(0)) await this.addCandidate(candidate);
    if (this.isOfferer) return;

    await this.attachTracks();
    await this.sendDescription(await this.connection.createAnswer(), offerId);
  }

  async addCandidate(candidate) {
    if (!this.connection.remoteDescription) {
      this.pendingCandidates.push(candidate);
      return;
    }
    try {
      await this.connection.addIceCandidate(candidate);
    } catch {
      // A candidate from before an ICE restart is rejected, and the newer ones replace it.
    }
  }
}
