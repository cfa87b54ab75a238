export const REQUEST_TIMEOUT_MS = 15000;
export const READ_RETRY_COUNT = 2;
export const MAX_PAGE_SIZE = 200;
export const MAX_CART_LINE_COUNT = 200;
export const MAX_UNIT_COUNT = 99999;
