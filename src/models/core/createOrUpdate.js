/**
 * Creates the record of `body.clientId`. If a response was lost and the form was edited since,
 * the server refuses the id, and the record that it created is updated instead.
 */
export async function createOrUpdateRecord(
  http,
  body,
  { createRecord, listRecords, updateRecord },
) {
  try {
    return await createRecord(http, body);
  } catch (error) {
    const { clientId, ...fields } = body;
    const record =
      error.code === 'client_id_reused' &&
      (await listRecords(http)).find(entry => entry.clientId === clientId);
    if (!record) {
      throw error;
    }
    return updateRecord(http, record.id, fields);
  }
}
