import { useState } from 'react';

const ROW_INCREMENT = 30;

/** Limits the `rows` of a list that is not virtualised. Pass the result to `ShowMoreButton`. */
export function useRowLimit(rows, initialLimit = ROW_INCREMENT) {
  const [limit, setLimit] = useState(initialLimit);

  return {
    shownRows: rows.slice(0, limit),
    hiddenCount: Math.max(rows.length - limit, 0),
    showMore: () => setLimit(limit + ROW_INCREMENT),
  };
}
