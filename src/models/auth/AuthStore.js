import { jwtDecode } from 'jwt-decode';
import { getEnv, getRoot, types } from 'mobx-state-tree';

import * as authApi from '../../services/api/auth';

export const AuthStore = types
  .model('AuthStore', { refreshToken: types.maybeNull(types.string) })
  .volatile(() => ({ accessToken: null }))
  .views(self => ({
    get isSignedIn() {
      return self.refreshToken !== null;
    },
    /** The access token's `role` and `businessId`. The server enforces them on every call. */
    get claims() {
      return self.accessToken ? jwtDecode(self.accessToken) : null;
    },
  }))
  .actions(self => {
    const { http } = getEnv(self);
    let pendingRefresh = null;

    async function refreshAccessToken() {
      try {
        self.setTokens(
          await authApi.refreshAccessToken(http, self.refreshToken),
        );
        return self.accessToken;
      } catch (error) {
        // Only the server's own refusal signs the member out; a network failure never does.
        if (error.code === 'not_authenticated') {
          getRoot(self).endSession();
        }
        throw error;
      } finally {
        pendingRefresh = null;
      }
    }

    return {
      setTokens({ accessToken, refreshToken }) {
        self.accessToken = accessToken;
        self.refreshToken = refreshToken;
      },

      /** Resolves to the access token. Concurrent callers share one refresh. */
      async getAccessToken() {
        return self.accessToken ?? (pendingRefresh ??= refreshAccessToken());
      },

      discardAccessToken(token) {
        if (self.accessToken === token) {
          self.accessToken = null;
        }
      },

      signIn: credentials =>
        authApi.signIn(http, credentials).then(self.setTokens),

      registerBusiness: body =>
        authApi.registerBusiness(http, body).then(self.setTokens),

      redeemInvite: body =>
        authApi.redeemInvite(http, body).then(self.setTokens),

      resetPassword: body =>
        authApi.resetPassword(http, body).then(self.setTokens),

      createRecoveryCode: body => authApi.createRecoveryCode(http, body),

      changePassword: body => authApi.changePassword(http, body),

      signOut() {
        // Offline, the token cannot be revoked. It is erased from the phone and expires unused.
        authApi.signOut(http, self.refreshToken).catch(() => {});
        return getRoot(self).endSession();
      },
    };
  });
