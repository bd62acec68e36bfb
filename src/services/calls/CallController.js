import { updateCall, useCallStore } from '../../stores/callStore';
import { useSocketStore } from '../../stores/socketStore';
import { getParticipantState, isRingingFor } from '../../utils/calls';
import { fetchIceServers } from '../api/calls';
import { reportUnlessApiError } from '../crashReports';
import { sendFrame } from '../socket/socket';
import { isPermissionError, LocalMedia } from './LocalMedia';
import { PeerMesh } from './PeerMesh';

// The server stops the ringing after 45 seconds. The ringing timeouts cover a lost `call.end`.
const STATUS_TIMEOUTS = {
  incoming: { timeoutMs: 50_000, endReason: 'missed' },
  outgoing: { timeoutMs: 50_000, endReason: 'failed' },
  connecting: { timeoutMs: 30_000, endReason: 'failed' },
  reconnecting: { timeoutMs: 45_000, endReason: 'failed' },
};

function isSocketConnected() {
  return useSocketStore.getState().status === 'connected';
}

/** Runs one call on this device and publishes its state to `useCallStore`. */
export class CallController {
  status = null;
  connectedAt = null;
  // Null until the microphone is open and the audio session has started.
  mesh = null;
  isKnownToServer = false;
  unsentEndFrame = null;
  timerId = null;

  constructor({ id, chatId, title, subtitle, callerName, isVideo }, userId, { webRtc, callAudio }) {
    Object.assign(this, { callId: id, chatId, isVideo, userId, webRtc, callAudio });
    this.localMedia = new LocalMedia(webRtc, () => this.handleLocalMediaChange());
    useCallStore.setState({
      call: {
        id,
        chatId,
        title,
        subtitle,
        callerName,
        isVideo,
        status: 'preparing',
        isSpeakerOn: isVideo,
        peers: [],
      },
    });
  }

  get isEnded() {
    return this.status === 'ended';
  }

  startRinging() {
    this.isKnownToServer = true;
    this.setStatus('incoming');
  }

  placeCall() {
    if (useSocketStore.getState().status === 'disconnected') this.finishCall('offline');
    else this.enterCall();
  }

  acceptCall() {
    this.isKnownToServer = true;
    this.enterCall();
  }

  /** Joins the call that the chat already has, as when two people call each other at once. */
  switchToCall(callId) {
    if (this.isEnded) return;
    this.callId = callId;
    this.mesh.callId = callId;
    updateCall({ id: callId });
    this.setStatus('connecting');
    this.bindSocket();
  }

  /** Cancels, declines or leaves. Without `endReason` the call screen closes at once. */
  leaveCall(endReason) {
    if (this.isEnded) return;
    if (this.isKnownToServer) {
      this.unsentEndFrame = {
        callId: this.callId,
        ...(endReason === 'failed' && { reason: 'failed' }),
      };
      this.flushEndFrame();
    }
    this.finishCall(endReason);
  }

  /** Every way of ending passes through here, which releases the devices. */
  finishCall(endReason) {
    if (this.isEnded) return;
    if (endReason) updateCall({ endReason, peers: [], cameraStream: null, cameraError: null });
    else useCallStore.setState({ call: null });
    this.setStatus('ended');
    this.localMedia.releaseDevices();
    if (this.mesh) {
      this.mesh.setParticipants([]);
      this.callAudio.stopSession();
    }
  }

  setSpeakerOn(isSpeakerOn) {
    updateCall({ isSpeakerOn });
    if (this.mesh) this.callAudio.setSpeakerOn(isSpeakerOn);
  }

  applyServerCall(call) {
    if (this.isEnded) return;
    const ownState = getParticipantState(call, this.userId);
    updateCall({ title: call.title, subtitle: call.subtitle });

    if (this.status === 'incoming') {
      if (!isRingingFor(call, this.userId)) this.stopRinging(call, ownState);
    } else if (call.status === 'ended') {
      const isUnanswered = call.endReason === 'missed' && call.callerId === this.userId;
      this.finishCall(isUnanswered ? 'unanswered' : call.endReason);
    } else if (ownState === 'joined') {
      this.mesh?.setParticipants(call.participants);
      this.publishConnectionState();
    } else if (this.connectedAt) {
      this.finishCall('failed');
    }
  }

  handleSocketChange() {
    this.flushEndFrame();
    if (this.isEnded || !this.mesh) return;
    if (isSocketConnected()) {
      this.bindSocket();
      this.mesh.resumeSignaling();
    }
    this.publishConnectionState();
  }

  stopRinging(call, ownState) {
    const isAnswered = ownState === 'joined' || call.endReason === 'answeredElsewhere';
    if (ownState === 'declined') this.finishCall();
    else this.finishCall(isAnswered ? 'answeredElsewhere' : 'missed');
  }

  /** The server sends the call's signals to the socket that last sent an invite or an accept. */
  bindSocket() {
    const { callId, chatId, isVideo } = this;
    if (this.isKnownToServer) {
      sendFrame('call.accept', { callId });
    } else if (sendFrame('call.invite', { callId, chatId, isVideo })) {
      this.isKnownToServer = true;
      this.setStatus('outgoing');
    }
  }

  flushEndFrame() {
    if (this.unsentEndFrame && sendFrame('call.end', this.unsentEndFrame)) {
      this.unsentEndFrame = null;
    }
  }

  async enterCall() {
    this.setStatus('preparing');
    try {
      const [iceServers] = await Promise.all([fetchIceServers(), this.localMedia.openMicrophone()]);
      if (this.isVideo) await this.localMedia.setCameraOn(true);
      if (this.isEnded) return;

      this.startMediaSession(iceServers);
      this.setStatus('connecting');
      this.bindSocket();
    } catch (error) {
      this.handleError(error);
    }
  }

  startMediaSession(iceServers) {
    this.mesh = new PeerMesh({
      callId: this.callId,
      ownUserId: this.userId,
      webRtc: this.webRtc,
      localMedia: this.localMedia,
      iceServers,
      onChange: () => this.publishConnectionState(),
      onError: (error) => this.handlePeerError(error),
    });
    this.callAudio.startSession(this.isVideo, reportUnlessApiError);
    // The session's default route prefers a headset, so only the user's own choice overrides it.
    const { isSpeakerOn } = useCallStore.getState().call;
    if (isSpeakerOn !== this.isVideo) this.callAudio.setSpeakerOn(isSpeakerOn);
  }

  handleError(error) {
    if (isPermissionError(error)) {
      this.leaveCall('microphoneDenied');
      return;
    }
    reportUnlessApiError(error);
    this.leaveCall('failed');
  }

  handlePeerError(error) {
    // One failing peer must not end the call with the others.
    if (this.status === 'connected') reportUnlessApiError(error);
    else this.handleError(error);
  }

  handleLocalMediaChange() {
    if (this.isEnded) return;
    updateCall(this.localMedia.getState());
    this.mesh?.publishLocalMedia();
  }

  publishConnectionState() {
    if (this.isEnded || !this.mesh) return;
    const peers = this.mesh.getPeerStates();
    const isConnected = isSocketConnected() && peers.some((peer) => peer.isConnected);
    if (isConnected) this.connectedAt ??= Date.now();
    updateCall({ peers, connectedAt: this.connectedAt });

    if (isConnected) this.setStatus('connected');
    else if (this.connectedAt) this.setStatus('reconnecting');
    else if (peers.length > 0) this.setStatus('connecting');
  }

  setStatus(status) {
    if (status === this.status) return;
    if (this.status === 'incoming') this.callAudio.stopRingtone();
    if (this.status === 'outgoing') this.callAudio.stopRingback();
    if (status === 'incoming') this.callAudio.startRingtone();
    if (status === 'outgoing') this.callAudio.startRingback();

    clearTimeout(this.timerId);
    const timeout = STATUS_TIMEOUTS[status];
    if (timeout)
      this.timerId = setTimeout(() => this.leaveCall(timeout.endReason), timeout.timeoutMs);
    this.status = status;
    updateCall({ status });
  }
}
