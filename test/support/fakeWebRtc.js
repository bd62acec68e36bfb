import { act } from '@testing-library/react-native';
import { View } from 'react-native';

class FakePeerConnection {
  connectionState = 'new';
  remoteDescription = null;
  candidates = [];
  transceivers = [];

  addTransceiver(kind) {
    const sender = { track: null, replaceTrack: async (track) => Object.assign(sender, { track }) };
    this.transceivers.push({ sender, receiver: { track: { kind } } });
  }

  getTransceivers = () => this.transceivers;
  createOffer = async (options) => ({
    type: 'offer',
    sdp: options?.iceRestart ? 'restart' : 'initial',
  });
  createAnswer = async () => ({ type: 'answer', sdp: 'answer' });
  setLocalDescription = async () => {};

  async setRemoteDescription(description) {
    if (this.transceivers.length === 0)
      ['audio', 'video'].forEach((kind) => this.addTransceiver(kind));
    if (!this.remoteDescription)
      this.transceivers.forEach(({ receiver }) => this.ontrack(receiver));
    this.remoteDescription = description;
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) throw new Error('addIceCandidate requires remoteDescription');
    this.candidates.push(candidate);
  }

  close() {
    this.connectionState = 'closed';
  }

  emitConnectionState(connectionState) {
    this.connectionState = connectionState;
    return act(async () => this.onconnectionstatechange());
  }
}

export function createFakeWebRtc() {
  const connections = [];
  const openTracks = new Set();
  const createStream = (track) => ({ getTracks: () => [track] });
  return {
    connections,
    listOpenDevices: () => [...openTracks].map(({ kind }) => kind),
    async getUserMedia({ video }) {
      const track = {
        kind: video ? 'video' : 'audio',
        enabled: true,
        facingMode: video?.facingMode,
      };
      openTracks.add(track);
      return createStream(track);
    },
    createPeerConnection() {
      connections.push(new FakePeerConnection());
      return connections.at(-1);
    },
    createStream,
    releaseStream: (stream) => openTracks.delete(stream.getTracks()[0]),
  };
}

export function createFakeCallAudio() {
  return {
    startSession: jest.fn(),
    stopSession: jest.fn(),
    setSpeakerOn: jest.fn(),
    startRingtone: jest.fn(),
    stopRingtone: jest.fn(),
    startRingback: jest.fn(),
    stopRingback: jest.fn(),
  };
}

export function FakeStreamView() {
  return <View testID="stream-view" />;
}
