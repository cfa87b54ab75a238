const { randomUUID } = require('node:crypto');

/** Lists of records in memory, by the path of their resource. */
class RecordStore {
  #recordsByPath = new Map();

  listRecords(path) {
    if (!this.#recordsByPath.has(path)) {
      this.#recordsByPath.set(path, []);
    }
    return this.#recordsByPath.get(path);
  }

  findRecord(path, recordId) {
    return this.listRecords(path).find(record => record.id === recordId);
  }

  /** A repeated client id returns the existing record. */
  addRecord(path, values) {
    const records = this.listRecords(path);
    const existingRecord =
      values.clientId &&
      records.find(record => record.clientId === values.clientId);
    if (existingRecord) {
      return existingRecord;
    }
    records.push({
      id: randomUUID(),
      active: true,
      at: new Date().toISOString(),
      ...values,
    });
    return records.at(-1);
  }
}

module.exports = { RecordStore };
