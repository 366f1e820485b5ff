# MediaMTX 1.17 for Marigold. The values that differ between institutes are the MTX_* variables in media-server.env.example.

# Every request needs a token from Cloud Functions, including those to the control API.
authMethod: jwt
authJWTIssuer: marigold-functions
authJWTAudience: marigold-media-server
authJWTExclude: []
authJWTInHTTPQuery: false

api: true
apiAddress: :9997
apiEncryption: true

webrtc: true
webrtcAddress: :8889
webrtcEncryption: true
webrtcLocalUDPAddress: :8189
# Some school and office networks block UDP.
webrtcLocalTCPAddress: :8189
# Phones receive only the address in MTX_WEBRTCADDITIONALHOSTS.
webrtcIPsFromInterfaces: false
webrtcICEServers2: []
# A slow phone can take more than the default 2 s to encode its first frame, and a late track is ignored.
webrtcTrackGatherTimeout: 5s

rtsp: false
rtmp: false
hls: false
srt: false

pathDefaults:
  # A teacher who reconnects replaces the stale connection at once.
  overridePublisher: true
  record: true
  recordFormat: fmp4
  # The recording hook reads each segment's start time from its name.
  recordPath: ./recordings/%path/%s.%f
  # The recording hook deletes a class's segments after its recording is attached.
  recordDeleteAfter: 0s

# Cloud Functions adds and deletes the paths of each class.
paths: {}
