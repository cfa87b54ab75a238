import { getEnv, types } from 'mobx-state-tree';

import * as timeApi from '../../services/api/timeEntries';
import { definePagedQuery, defineQuery } from '../core/queries';

const TOPICS = ['timeEntry'];

export const TimeEntryStore = types
  .model('TimeEntryStore', {
    detail: defineQuery(timeApi.getTimeEntry, TOPICS),
    flagged: defineQuery(timeApi.listFlaggedEntries, TOPICS),
    list: definePagedQuery(timeApi.listTimeEntries, TOPICS),
    summary: defineQuery(timeApi.getTimeSummary, TOPICS),
    weeklyTotals: defineQuery(timeApi.getWeeklyTotals, TOPICS),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      createEntry: body => timeApi.createTimeEntry(http, body),
      updateEntry: (timeEntryId, body) =>
        timeApi.updateTimeEntry(http, timeEntryId, body),
    };
  });
