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
import { CheckoutStore } from './counter/CheckoutStore';
import { CustomerStore } from './customers/CustomerStore';
import { DashboardStore } from './dashboard/DashboardStore';
import { EmployeeStore } from './employees/EmployeeStore';
import { ItemStore } from './items/ItemStore';
import { PriceStore } from './items/PriceStore';
import { LabelStore } from './labels/LabelStore';
import { LeaveStore } from './leave/LeaveStore';
import { ClockStore } from './offline/ClockStore';
import { QueueStore } from './offline/QueueStore';
import { SyncStore } from './offline/SyncStore';
import { PurchasingStore } from './purchasing/PurchasingStore';
import { ReportStore } from './reports/ReportStore';
import { ReviewStore } from './review/ReviewStore';
import { SaleStore } from './sales/SaleStore';
import { ImportStore } from './scales/ImportStore';
import { ScaleStore } from './scales/ScaleStore';
import { PreferenceStore } from './settings/PreferenceStore';
import { SettingsStore } from './settings/SettingsStore';
import { CuttingStore } from './stock/CuttingStore';
import { StockCountStore } from './stock/StockCountStore';
import { StockStore } from './stock/StockStore';
import { TransferStore } from './stock/TransferStore';
import { TimeEntryStore } from './time-entries/TimeEntryStore';
import { TreasuryStore } from './treasury/TreasuryStore';

export const AppStore = types
  .model('AppStore', {
    auth: types.optional(AuthStore, {}),
    cart: types.optional(CartStore, {}),
    cash: types.optional(CashStore, {}),
    catalog: types.optional(CatalogStore, {}),
    changes: types.optional(ChangeStore, {}),
    checkout: types.optional(CheckoutStore, {}),
    clock: types.optional(ClockStore, {}),
    connection: types.optional(ConnectionStore, {}),
    customers: types.optional(CustomerStore, {}),
    cuttings: types.optional(CuttingStore, {}),
    dashboard: types.optional(DashboardStore, {}),
    employees: types.optional(EmployeeStore, {}),
    imports: types.optional(ImportStore, {}),
    items: types.optional(ItemStore, {}),
    labels: types.optional(LabelStore, {}),
    leave: types.optional(LeaveStore, {}),
    preferences: types.optional(PreferenceStore, {}),
    prices: types.optional(PriceStore, {}),
    profile: types.optional(ProfileStore, {}),
    purchasing: types.optional(PurchasingStore, {}),
    queue: types.optional(QueueStore, {}),
    reports: types.optional(ReportStore, {}),
    review: types.optional(ReviewStore, {}),
    sales: types.optional(SaleStore, {}),
    scales: types.optional(ScaleStore, {}),
    settings: types.optional(SettingsStore, {}),
    stock: types.optional(StockStore, {}),
    stockCounts: types.optional(StockCountStore, {}),
    sync: types.optional(SyncStore, {}),
    timeEntries: types.optional(TimeEntryStore, {}),
    transfers: types.optional(TransferStore, {}),
    treasury: types.optional(TreasuryStore, {}),
  })
  .volatile(() => ({ isReady: false, startError: null }))
  .actions(self => {
    const { storage, i18n, restartApp, stopController } = getEnv(self);
    const disposers = [];

    function startSession() {
      disposers.push(
        self.connection.connect(),
        self.profile.watchChanges(),
        self.catalog.watchChanges(),
        self.clock.watchChanges(),
        self.sync.watchQueue(),
      );
    }

    const start = flow(function* () {
      try {
        const persistenceDisposers = yield Promise.all([
          persistSnapshots(self.preferences, 'preferences'),
          persistSnapshots(self.auth, `${MEMBER_KEY_PREFIX}auth`),
          persistSnapshots(self.profile, `${MEMBER_KEY_PREFIX}profile`),
          persistSnapshots(self.cart, `${MEMBER_KEY_PREFIX}cart`),
          persistSnapshots(self.clock, `${MEMBER_KEY_PREFIX}clock`),
        ]);
        disposers.push(...persistenceDisposers);
        yield self.queue.restore();
      } catch (error) {
        self.startError = error;
        return;
      }
      if (stopController.signal.aborted) {
        stop();
        return;
      }
      // The app was closed after it had stored this cart as a sale.
      if (self.queue.findEntry(self.cart.clientId)) {
        self.cart.clear();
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
      stopController.abort();
      disposers.splice(0).forEach(dispose => dispose());
    }

    /** Removes the member's data from the phone and returns to Sign-in. */
    const endSession = flow(function* () {
      if (stopController.signal.aborted) {
        return;
      }
      stop();
      yield removeMemberValues(storage);
      restartApp();
    });

    return { start, stop, endSession, restart: restartApp };
  });
