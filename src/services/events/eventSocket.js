const CLOSE_NOT_AUTHENTICATED = 4401;
// The server sends a heartbeat every 20 s. Longer silence means that the connection is dead.
const SILENCE_TIMEOUT_MS = 45000;

/**
 * Opens one connection to the server's event stream. `onClose` fires at most once.
 *
 * @returns {() => void} Closes the connection without calling `onClose`.
 */
export function openEventSocket({
  serverUrl,
  token,
  onReady,
  onEvent,
  onClose,
}) {
  const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/events`);
  let silenceTimer = setTimeout(handleClose, SILENCE_TIMEOUT_MS);

  function closeSocket() {
    clearTimeout(silenceTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleClose(event) {
    closeSocket();
    onClose({ isTokenRejected: event?.code === CLOSE_NOT_AUTHENTICATED });
  }

  function handleMessage({ data }) {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(handleClose, SILENCE_TIMEOUT_MS);
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      onReady();
    } else if (message.type !== 'heartbeat') {
      onEvent(message);
    }
  }

  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = handleMessage;
  socket.onclose = handleClose;
  return closeSocket;
}
