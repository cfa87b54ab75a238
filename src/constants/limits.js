export const REQUEST_TIMEOUT_MS = 15000;
export const READ_RETRY_COUNT = 2;
export const MAX_PAGE_SIZE = 200;
export const MAX_CART_LINE_COUNT = 200;
export const MAX_WEIGHT = '999.999';
export const MAX_UNIT_COUNT = 99999;
export const MAX_PARKED_CART_COUNT = 20;
export const SYNC_BATCH_SIZE = 200;
// How long a sale or clock entry waits for the server before it shows as queued.
export const LIVE_ENTRY_TIMEOUT_MS = 2000;
// A longer time entry counts in no total until an owner reviews it.
export const MAX_COUNTED_SHIFT_MINUTES = 16 * 60;
