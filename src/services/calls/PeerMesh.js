import { sendFrame } from '../socket/socket';
import { Peer } from './Peer';

/** Keeps one `Peer` for each other participant who has joined. */
export class PeerMesh {
  participants = [];
  peersByUserId = new Map();

  constructor({ callId, ownUserId, ...peerOptions }) {
    Object.assign(this, { callId, ownUserId, peerOptions });
  }

  getPeerStates() {
    return this.participants.map(({ userId, name }) => ({
      userId,
      name,
      ...this.peersByUserId.get(userId).getState(),
    }));
  }

  setParticipants(participants) {
    this.participants = participants.filter(
      ({ userId, state }) => state === 'joined' && userId !== this.ownUserId,
    );
    const userIds = this.participants.map(({ userId }) => userId);
    for (const [userId, peer] of this.peersByUserId) {
      if (userIds.includes(userId)) continue;
      peer.closeConnection();
      this.peersByUserId.delete(userId);
    }
    for (const userId of userIds) {
      if (!this.peersByUserId.has(userId)) this.addPeer(userId);
    }
  }

  addPeer(userId) {
    const peer = new Peer({
      ...this.peerOptions,
      isOfferer: this.ownUserId < userId,
      sendSignal: (signal) =>
        sendFrame('call.signal', { callId: this.callId, toUserId: userId, signal }),
    });
    this.peersByUserId.set(userId, peer);
    peer.openConnection();
  }

  handleSignal({ fromUserId, signal }) {
    this.peersByUserId.get(fromUserId)?.handleSignal(signal);
  }

  publishLocalMedia() {
    this.peersByUserId.forEach((peer) => peer.publishLocalMedia());
  }

  resumeSignaling() {
    this.peersByUserId.forEach((peer) => peer.resumeSignaling());
  }
}
