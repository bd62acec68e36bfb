/** Runs in the page before the app, and records its peer connections and captured tracks. */
function installWebRtcProbe(iceTransportPolicy) {
  const probe = { connections: [], tracks: [] };
  globalThis.webRtcProbe = probe;

  globalThis.RTCPeerConnection = class extends globalThis.RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      probe.connections.push(this);
    }
  };

  const { mediaDevices } = globalThis.navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    probe.tracks.push(...stream.getTracks());
    return stream;
  };
}

/** Lists the captured tracks that are live, and what each open connection has received and how. */
function readMediaState(page) {
  return page.evaluate(async () => {
    async function describeConnection(connection) {
      const report = await connection.getStats();
      const entries = [...report.values()];
      const transport = entries.find(({ type }) => type === 'transport');
      const candidatePair = report.get(transport?.selectedCandidatePairId);
      return {
        isRelayed: report.get(candidatePair?.localCandidateId)?.candidateType === 'relay',
        receivedKinds: entries
          .filter(({ type, bytesReceived }) => type === 'inbound-rtp' && bytesReceived > 0)
          .map(({ kind }) => kind)
          .sort(),
      };
    }

    const { connections, tracks } = globalThis.webRtcProbe;
    const openConnections = connections.filter(({ signalingState }) => signalingState !== 'closed');
    return {
      liveTracks: tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind),
      connections: await Promise.all(openConnections.map(describeConnection)),
    };
  });
}

module.exports = { installWebRtcProbe, readMediaState };
