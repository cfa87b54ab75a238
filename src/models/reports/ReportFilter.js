import { getRoot, types } from 'mobx-state-tree';

import {
  chooseGrouping,
  getCalendarRange,
  shiftRange,
} from '../../utils/reportPeriods';

export const REPORT_PERIODS = ['today', 'week', 'month', 'custom'];

/** The dates and store of a report or an export. A null `storeId` means all stores. */
export const ReportFilter = types
  .model('ReportFilter', {
    period: types.enumeration(REPORT_PERIODS),
    // Relative to the current period, so that the filter follows the calendar past midnight.
    offset: 0,
    customRange: types.frozen(null),
    storeId: types.maybeNull(types.string),
  })
  .views(self => ({
    getRange() {
      const today = getRoot(self).profile.getToday();
      return self.period === 'custom'
        ? shiftRange(self.customRange, self.offset)
        : getCalendarRange(self.period, today, self.offset);
    },
    getParams() {
      return { ...self.getRange(), storeId: self.storeId };
    },
    getGrouping() {
      return chooseGrouping(self.getRange());
    },
    hasNextPeriod() {
      return self.getRange().to < getRoot(self).profile.getToday();
    },
  }))
  .actions(self => ({
    setPeriod(period) {
      self.period = period;
      self.offset = 0;
    },
    setCustomRange({ from, to }) {
      self.customRange = { from, to };
      self.setPeriod('custom');
    },
    shiftPeriod(periodCount) {
      self.offset += periodCount;
    },
    setStoreId(storeId) {
      self.storeId = storeId;
    },
  }));
