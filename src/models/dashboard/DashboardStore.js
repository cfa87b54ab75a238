import { types } from 'mobx-state-tree';

import { getDashboard } from '../../services/api/dashboard';
import { defineQuery } from '../core/queries';

export const DashboardStore = types.model('DashboardStore', {
  figures: defineQuery(getDashboard, [
    'sale',
    'stock',
    'item',
    'cashSession',
    'cashMovement',
  ]),
});
