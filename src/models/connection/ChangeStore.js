import { types } from 'mobx-state-tree';

const EVENT_THROTTLE_MS = 500;

/** Counts changes on the server by topic, so that queries know when they are stale. */
export const ChangeStore = types
  .model('ChangeStore', {
    globalRevision: 0,
    topicRevisions: types.map(types.number),
  })
  .views(self => ({
    getRevision(topics) {
      return topics.reduce(
        (sum, topic) => sum + (self.topicRevisions.get(topic) ?? 0),
        self.globalRevision,
      );
    },
  }))
  .actions(self => {
    const pendingTopics = new Set();
    let isThrottling = false;

    return {
      markAllChanged() {
        self.globalRevision += 1;
      },

      /** Applies the first event at once, and a burst of them once per throttle interval. */
      receiveEvent({ type }) {
        pendingTopics.add(type.split('.')[0]);
        if (!isThrottling) {
          self.flushTopics();
        }
      },

      flushTopics() {
        isThrottling = pendingTopics.size > 0;
        if (isThrottling) {
          setTimeout(self.flushTopics, EVENT_THROTTLE_MS);
        }
        for (const topic of pendingTopics) {
          self.topicRevisions.set(
            topic,
            (self.topicRevisions.get(topic) ?? 0) + 1,
          );
        }
        pendingTopics.clear();
      },
    };
  });
