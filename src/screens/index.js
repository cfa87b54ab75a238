import { authScreens } from './auth';
import { cashScreens } from './cash';
import { counterScreens } from './counter';
import { customerScreens } from './customers';
import { employeeScreens } from './employees';
import { importScreens } from './imports';
import { itemScreens } from './items';
import { labelScreens } from './labels';
import { leaveScreens } from './leave';
import { priceScreens } from './prices';
import { purchasingScreens } from './purchasing';
import { queueScreens } from './queue';
import { reportScreens } from './reports';
import { reviewScreens } from './review';
import { saleScreens } from './sales';
import { scaleScreens } from './scales';
import { settingsScreens } from './settings';
import { stockScreens } from './stock';
import { timeEntryScreens } from './time-entries';
import { treasuryScreens } from './treasury';

const AREAS = [
  authScreens,
  cashScreens,
  counterScreens,
  customerScreens,
  employeeScreens,
  importScreens,
  itemScreens,
  labelScreens,
  leaveScreens,
  priceScreens,
  purchasingScreens,
  queueScreens,
  reportScreens,
  reviewScreens,
  saleScreens,
  scaleScreens,
  settingsScreens,
  stockScreens,
  timeEntryScreens,
  treasuryScreens,
];

/** Returns the `[route name, component]` pairs of `anonymous`, `member`, `seller` or `owner`. */
export function listScreens(audience) {
  return AREAS.flatMap(area => Object.entries(area[audience] ?? {}));
}
