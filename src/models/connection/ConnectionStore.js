import { flow, getEnv, getRoot, types } from 'mobx-state-tree';

import { getHealth } from '../../services/api/health';
import { openEventSocket } from '../../services/events/eventSocket';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 5000;

/** Tracks whether the server is reachable, and keeps the event stream open while signed in. */
export const ConnectionStore = types
  .model('ConnectionStore')
  .volatile(() => ({ isOffline: false, isLive: false }))
  .actions(self => {
    let isEnabled = false;
    let isForeground = true;
    let attemptNumber = 0;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    let reconnectTimer = null;
    let closeSocket = null;

    function disconnect() {
      attemptNumber += 1;
      clearTimeout(reconnectTimer);
      closeSocket?.();
      closeSocket = null;
      self.isLive = false;
    }

    function scheduleReconnect() {
      disconnect();
      reconnectTimer = setTimeout(self.reconnect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }

    // The health request doubles as the probe that ends the offline state.
    const reconnect = flow(function* () {
      disconnect();
      if (!isEnabled || !isForeground) {
        return;
      }
      const currentAttemptNumber = attemptNumber;
      try {
        yield getHealth(getEnv(self).http);
        const token = yield getRoot(self).auth.getAccessToken();
        if (currentAttemptNumber === attemptNumber) {
          openSocket(token);
        }
      } catch {
        if (currentAttemptNumber === attemptNumber) {
          scheduleReconnect();
        }
      }
    });

    function openSocket(token) {
      const { auth, changes, preferences } = getRoot(self);
      closeSocket = openEventSocket({
        serverUrl: preferences.serverUrl,
        token,
        onReady: self.markLive,
        onEvent: changes.receiveEvent,
        onClose({ isTokenRejected }) {
          if (isTokenRejected) {
            auth.discardAccessToken(token);
          }
          self.scheduleReconnect();
        },
      });
    }

    return {
      reconnect,
      scheduleReconnect,

      /** Starts the event stream and returns a function that stops it. */
      connect() {
        isEnabled = true;
        self.reconnect();
        return () => {
          isEnabled = false;
          self.reconnect();
        };
      },

      markLive() {
        self.isLive = true;
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        getRoot(self).changes.markAllChanged();
      },

      setIsReachable(isReachable) {
        if (isReachable && self.isOffline) {
          getRoot(self).changes.markAllChanged();
        }
        if (!isReachable && closeSocket) {
          scheduleReconnect();
        }
        self.isOffline = isEnabled && !isReachable;
      },

      setIsForeground(value) {
        if (value !== isForeground) {
          isForeground = value;
          self.reconnect();
          if (isForeground) {
            getRoot(self).changes.markAllChanged();
          }
        }
      },
    };
  });
