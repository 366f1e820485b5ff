// WHIP and WHEP negotiation: one HTTP request exchanges the SDP offer for an answer.
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { AppError } from '../../services/errors.js';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;

async function exchangeOffer({ endpointUrl, token, offerSdp, signal }) {
  const response = await fetch(endpointUrl, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/sdp' },
    body: offerSdp,
    signal,
  });
  const { status } = response;
  const responseText = await response.text();

  if (status !== 201) {
    // MediaMTX answers 404 while a path has no publisher, and "not configured" until the publisher's token adds the path.
    const isStreamAbsent = status === 404 || responseText.includes('is not configured');
    const reason = isStreamAbsent ? 'stream-not-ready' : 'room-unreachable';
    throw new AppError(reason, `POST ${endpointUrl} returned status ${status}`, { status });
  }
  return { answerSdp: responseText, sessionUrl: new URL(response.headers.get('location'), endpointUrl).href };
}

function waitForConnection(peerConnection, signal) {
  return new Promise((resolve, reject) => {
    function checkState() {
      const { connectionState } = peerConnection;
      if (connectionState === 'connected') {
        resolve();
      } else if (connectionState === 'failed' || signal.aborted) {
        reject(new Error(`connectionState is ${connectionState}`));
      }
    }
    peerConnection.addEventListener('connectionstatechange', checkState);
    signal.addEventListener('abort', checkState);
    checkState();
  });
}

/**
 * Connects `peerConnection` to a stream with `protocol` 'whip' (publish) or 'whep' (view), and resolves to `closeSession`.
 * From the connection until `closeSession`, it calls `onStateChange` with 'connected' or 'disconnected'.
 */
export async function connectPeer(peerConnection, { access, streamName, protocol, onStateChange }) {
  const endpointUrl = `${access.serverUrl}/live/${access.roomId}/${streamName}/${protocol}`;
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), CONNECT_TIMEOUT_MS);
  let sessionUrl = null;

  function reportState() {
    onStateChange(peerConnection.connectionState === 'connected' ? 'connected' : 'disconnected');
  }

  function closeSession() {
    peerConnection.removeEventListener('connectionstatechange', reportState);
    peerConnection.close();
    if (sessionUrl) {
      // If this request fails, the server ends the session after its own timeout.
      fetch(sessionUrl, { method: 'DELETE' }).catch(() => {});
      sessionUrl = null;
    }
  }

  try {
    // The offer has no ICE candidates. The server has a public address and learns the phone's from its checks.
    const offer = await peerConnection.createOffer();
    await peerConnection.setLocalDescription(offer);
    const { signal } = abortController;
    const session = await exchangeOffer({ endpointUrl, token: access.token, offerSdp: offer.sdp, signal });
    sessionUrl = session.sessionUrl;
    await peerConnection.setRemoteDescription({ type: 'answer', sdp: session.answerSdp });
    await waitForConnection(peerConnection, signal);
  } catch (error) {
    closeSession();
    throw error instanceof AppError
      ? error
      : new AppError('room-unreachable', `Connecting to ${endpointUrl} failed: ${error.message}`);
  } finally {
    clearTimeout(timer);
  }

  peerConnection.addEventListener('connectionstatechange', reportState);
  reportState();
  return closeSession;
}
