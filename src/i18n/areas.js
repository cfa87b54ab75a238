export { auth } from './auth';
export { cash } from './cash';
export { common } from './common';
export { counter } from './counter';
export { dashboard } from './dashboard';
export { items } from './items';
export { sales } from './sales';
export { settings } from './settings';
