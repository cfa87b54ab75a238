export const NOTE_STATUS_TONES = {
  draft: 'warning',
  received: 'blue',
  invoiced: 'success',
  cancelled: 'muted',
};

export const INVOICE_STATUS_TONES = {
  pending: 'blue',
  partial: 'warning',
  paid: 'success',
  cancelled: 'muted',
};

/** Returns the `title` and `tone` of a note's badge. */
export function describeNoteStatus({ status }, t) {
  return {
    title: t(`purchasing.noteStatuses.${status}`),
    tone: NOTE_STATUS_TONES[status],
  };
}

/** Returns the `title` and `tone` of an invoice's badge. */
export function describeInvoiceStatus({ status, overdueDays }, t) {
  return overdueDays > 0
    ? {
        title: t('purchasing.overdueDays', { count: overdueDays }),
        tone: 'danger',
      }
    : {
        title: t(`purchasing.invoiceStatuses.${status}`),
        tone: INVOICE_STATUS_TONES[status],
      };
}
