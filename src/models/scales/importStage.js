/** Refines an import's status into the step that the owner sees. */
export function getImportStage({ status, confirmedAt, questions }) {
  if (status === 'processing') {
    return confirmedAt ? 'importing' : 'reading';
  }
  return status === 'ready' && Object.keys(questions).length > 0
    ? 'asking'
    : status;
}

export function countChangingRows({ rowCounts }) {
  return rowCounts.create + rowCounts.update + rowCounts.hold;
}
