import { reaction, when } from 'mobx';
import { flow, getEnv, types } from 'mobx-state-tree';

import {
  MEMBER_KEY_PREFIX,
  removeMemberValues,
} from '../services/storage/jsonStorage';
import { AuthStore } from './auth/AuthStore';
import { ProfileStore } from './auth/ProfileStore';
import { CashStore } from './cash/CashStore';
import { ChangeStore } from './connection/ChangeStore';
import { ConnectionStore } from './connection/ConnectionStore';
import { persistSnapshots } from './core/persistence';
import { CartStore } from './counter/CartStore';
import { CatalogStore } from './counter/CatalogStore';
import { DashboardStore } from './dashboard/DashboardStore';
import { EmployeeStore } from './employees/EmployeeStore';
import { ItemStore } from './items/ItemStore';
import { SaleStore } from './sales/SaleStore';
import { PreferenceStore } from './settings/PreferenceStore';
import { SettingsStore } from './settings/SettingsStore';

export const AppStore = types
  .model('AppStore', {
    auth: types.optional(AuthStore, {}),
    cart: types.optional(CartStore, {}),
    cash: types.optional(CashStore, {}),
    catalog: types.optional(CatalogStore, {}),
    changes: types.optional(ChangeStore, {}),
    connection: types.optional(ConnectionStore, {}),
    dashboard: types.optional(DashboardStore, {}),
    employees: types.optional(EmployeeStore, {}),
    items: types.optional(ItemStore, {}),
    preferences: types.optional(PreferenceStore, {}),
    profile: types.optional(ProfileStore, {}),
    sales: types.optional(SaleStore, {}),
    settings: types.optional(SettingsStore, {}),
  })
  .volatile(() => ({ isReady: false, startError: null }))
  .actions(self => {
    const { storage, i18n, restartApp } = getEnv(self);
    const disposers = [];
    let isStopped = false;

    function startSession() {
      disposers.push(
        self.connection.connect(),
        self.profile.watchChanges(),
        self.catalog.watchChanges(),
      );
    }

    const start = flow(function* () {
      try {
        const persistenceDisposers = yield Promise.all([
          persistSnapshots(self.preferences, 'preferences'),
          persistSnapshots(self.auth, `${MEMBER_KEY_PREFIX}auth`),
          persistSnapshots(self.profile, `${MEMBER_KEY_PREFIX}profile`),
          persistSnapshots(self.cart, `${MEMBER_KEY_PREFIX}cart`),
        ]);
        disposers.push(...persistenceDisposers);
      } catch (error) {
        self.startError = error;
        return;
      }
      if (isStopped) {
        stop();
        return;
      }
      disposers.push(
        reaction(
          () => self.preferences.language,
          language => i18n.changeLanguage(language),
          {
            fireImmediately: true,
          },
        ),
        when(() => self.auth.isSignedIn, startSession),
      );
      self.isReady = true;
    });

    function stop() {
      isStopped = true;
      disposers.splice(0).forEach(dispose => dispose());
    }

    /** Removes the member's data from the phone and returns to Sign-in. */
    const endSession = flow(function* () {
      if (isStopped) {
        return;
      }
      stop();
      yield removeMemberValues(storage);
      restartApp();
    });

    return { start, stop, endSession, restart: restartApp };
  });
