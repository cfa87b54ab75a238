import { reaction } from 'mobx';
import { flow, getEnv, getRoot, types } from 'mobx-state-tree';

import { getProfile } from '../../services/api/profile';
import { getLocalDay } from '../../utils/dates';
import { createFormatter } from '../../utils/formatter';

const TOPICS = ['business', 'member', 'store'];

/** The signed-in member, their business and the chosen store. Stored for offline starts. */
export const ProfileStore = types
  .model('ProfileStore', {
    email: '',
    member: types.frozen(null),
    business: types.frozen(null),
    stores: types.frozen([]),
    chosenStoreId: types.maybeNull(types.string),
  })
  .volatile(() => ({ error: null }))
  .views(self => ({
    get isLoaded() {
      return self.member !== null;
    },
    get isOwner() {
      return (getRoot(self).auth.claims ?? self.member)?.role === 'owner';
    },
    get canSell() {
      return self.isLoaded && (self.isOwner || self.member.canSell);
    },
    get activeStores() {
      return self.stores.filter(store => store.active);
    },
    get currentStore() {
      return (
        self.activeStores.find(({ id }) => id === self.chosenStoreId) ??
        self.activeStores[0]
      );
    },
    get currency() {
      return self.business.currency;
    },
    get timeZone() {
      return self.business.timeZone;
    },
    get formatter() {
      const { language } = getRoot(self).preferences;
      return createFormatter({
        language,
        currency: self.currency,
        timeZone: self.timeZone,
      });
    },
    getStoreName(storeId) {
      return self.stores.find(store => store.id === storeId)?.name;
    },
    getToday() {
      return getLocalDay(Date.now(), self.timeZone);
    },
  }))
  .actions(self => {
    let requestCount = 0;
    let appliedJson = null;

    return {
      load: flow(function* () {
        const requestNumber = ++requestCount;
        try {
          const profile = yield getProfile(getEnv(self).http);
          if (requestNumber === requestCount) {
            self.setProfile(profile);
          }
        } catch (error) {
          self.error = error;
        }
      }),

      setProfile({ email, member, business, stores }) {
        const values = { email, member, business, stores };
        // Most reloads change nothing, and assigning would render every mounted screen again.
        if (JSON.stringify(values) !== appliedJson) {
          appliedJson = JSON.stringify(values);
          Object.assign(self, values);
        }
        self.error = null;

        const { auth } = getRoot(self);
        if (auth.claims?.role !== member.role) {
          auth.discardAccessToken(auth.accessToken);
        }
      },

      watchChanges() {
        const { changes } = getRoot(self);
        return reaction(
          () => changes.getRevision(TOPICS),
          () => self.load(),
          { fireImmediately: true },
        );
      },

      chooseStore(storeId) {
        self.chosenStoreId = storeId;
      },
    };
  });
