import { useState } from 'react';

/**
 * Returns `saveRecord(body)` for a form that creates one record, named by `body.clientId`.
 *
 * A request without a response may have created the record, and the server then refuses other
 * content for that id. Repeating the request finds the record, and only the fields that the user
 * has edited since are updated, so changes made on other phones are kept.
 */
export function useRecordCreation({ createRecord, updateRecord }) {
  const [unansweredBodies] = useState([]);

  async function findCreatedRecord() {
    for (const body of unansweredBodies) {
      try {
        return await createRecord(body);
      } catch (error) {
        if (error.isTransient) {
          throw error;
        }
      }
    }
    return null;
  }

  async function createOrFindRecord(body) {
    try {
      return await createRecord(body);
    } catch (error) {
      const record =
        error.code === 'client_id_reused' && (await findCreatedRecord());
      if (record) {
        return record;
      }
      throw error;
    }
  }

  return async function saveRecord(body) {
    const editedFields = Object.entries(body).filter(([name, value]) =>
      unansweredBodies.some(
        earlier => JSON.stringify(earlier[name]) !== JSON.stringify(value),
      ),
    );
    try {
      const record = await createOrFindRecord(body);
      return editedFields.length > 0
        ? await updateRecord(record.id, Object.fromEntries(editedFields))
        : record;
    } catch (error) {
      if (error.isTransient) {
        unansweredBodies.push(body);
      }
      throw error;
    }
  };
}
