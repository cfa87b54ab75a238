import Big from 'big.js';

/** Returns `rows` from the highest to the lowest `field`, with null values last. */
export function rankRows(rows, field) {
  const rankedRows = rows
    .filter(row => row[field] !== null)
    .sort((first, second) => new Big(second[field]).cmp(first[field]));
  return [...rankedRows, ...rows.filter(row => row[field] === null)];
}

/** Returns the rows of a daily sales report that have begun by `today`, the latest first. */
export function listElapsedRows(rows, today) {
  return rows.filter(row => row.date <= today || row.ticketCount > 0).reverse();
}

/** Payment methods have their rows even without sales. */
export function isReportEmpty({ rows, totals }) {
  return rows.length === 0 || totals.salesTotal === '0.00';
}
