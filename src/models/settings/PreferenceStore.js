import { flow, getEnv, types } from 'mobx-state-tree';

import { getHealth } from '../../services/api/health';
import { getDeviceLanguage } from '../../utils/locale';

/** Choices that belong to the phone and survive sign-out. */
export const PreferenceStore = types
  .model('PreferenceStore', {
    chosenLanguage: types.maybeNull(types.enumeration(['en', 'es'])),
    chosenServerUrl: types.maybeNull(types.string),
  })
  .views(self => ({
    get language() {
      return self.chosenLanguage ?? getDeviceLanguage();
    },
    get canChooseServer() {
      return !getEnv(self).serverUrl;
    },
    get serverUrl() {
      return getEnv(self).serverUrl ?? self.chosenServerUrl;
    },
  }))
  .actions(self => ({
    chooseLanguage(language) {
      self.chosenLanguage = language;
    },

    /** Stores `url` if a Kilotill server answers there, and resolves to whether one did. */
    chooseServer: flow(function* (url) {
      const health = yield getHealth(getEnv(self).http, url).catch(() => null);
      const isKilotill = health?.service === 'kilotill';
      if (isKilotill) {
        self.chosenServerUrl = url;
      }
      return isKilotill;
    }),
  }));
