import { subscribe } from 'node:diagnostics_channel';

/**
 * With `--inspect-functions`, the emulator sends this process a function's name over IPC and then its request over HTTP.
 * On a reused connection the request can be read first, and the previous function handles it.
 * A new connection is read one event loop iteration after it is accepted, and so always after the name.
 */
export function disableKeepAlive() {
  subscribe('http.server.request.start', ({ response }) => response.setHeader('Connection', 'close'));
}
