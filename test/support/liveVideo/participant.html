<!doctype html>
<title>Live class participant</title>
<!-- errors.js imports the translations, which the WebRTC client never uses and a browser cannot load unbundled. -->
<script type="importmap">
  { "imports": { "/src/services/i18n.js": "data:text/javascript,export const i18n = null" } }
</script>
<script type="module">
  import { createWebRtcRoom } from '/src/adapters/webRtc/webRtcRoom.js';

  const peerConnections = [];
  const connections = [];
  let localMedia;
  let isDecodingSkipped = false;

  class ObservedPeerConnection extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, encodedInsertableStreams: isDecodingSkipped });
      peerConnections.push(this);
      // One browser cannot decode 100 streams, so the viewers of a load test discard their encoded frames.
      if (isDecodingSkipped) {
        this.addEventListener('track', ({ receiver }) =>
          receiver.createEncodedStreams().readable.pipeTo(new WritableStream()),
        );
      }
    }
  }

  const room = createWebRtcRoom({
    RTCPeerConnection: ObservedPeerConnection,
    RTCRtpSender,
    mediaDevices: navigator.mediaDevices,
    releaseStream() {},
  });

  async function openConnection(connect, options) {
    const connection = { states: [] };
    isDecodingSkipped = Boolean(options.isDecodingSkipped);
    try {
      const resultPromise = connect({ ...options, onStateChange: (state) => connection.states.push(state) });
      connection.peerConnection = peerConnections.at(-1);
      Object.assign(connection, await resultPromise);
      return { connectionIndex: connections.push(connection) - 1 };
    } catch ({ message, details }) {
      return { error: { message, details } };
    }
  }

  window.participant = {
    async publish({ hasVideo, isCameraEnabled = true, isMicrophoneEnabled = true, ...options }) {
      localMedia ??= await room.openLocalMedia({ hasVideo });
      localMedia.setCameraEnabled(isCameraEnabled);
      localMedia.setMicrophoneEnabled(isMicrophoneEnabled);
      return openConnection(room.publish, { ...options, localMedia });
    },
    subscribe: (options) => openConnection(room.subscribe, options),
    setCameraEnabled: (isEnabled) => localMedia.setCameraEnabled(isEnabled),
    closeConnection: (connectionIndex) => connections[connectionIndex].closeConnection(),

    async getStatus(connectionIndex) {
      const { peerConnection, states, stream } = connections[connectionIndex];
      const reports = await peerConnection.getStats();
      const inboundReports = [...reports.values()].filter(({ type }) => type === 'inbound-rtp');
      const video = inboundReports.find(({ kind }) => kind === 'video');
      return {
        state: states.at(-1),
        trackKinds: stream?.getTracks().map(({ kind }) => kind),
        audio: inboundReports.find(({ kind }) => kind === 'audio'),
        video,
        videoCodec: reports.get(video?.codecId)?.mimeType,
        transport: [...reports.values()].find(({ type }) => type === 'transport'),
      };
    },

    // Chromium decodes a remote audio track only while an element plays it.
    play(connectionIndex) {
      const video = document.body.appendChild(document.createElement('video'));
      Object.assign(video, { autoplay: true, hidden: true, srcObject: connections[connectionIndex].stream });
    },
  };
</script>
