import { useState } from 'react';
import MissingRecordView from './MissingRecordView';

/**
 * Renders `children(record)` for the record with `recordId`, or for `newRecord` without an ID. The record is read
 * once, so that its form keeps the typed text when another phone deletes it.
 */
export default function EditedRecord({ records, recordId, newRecord, children }) {
  const [record] = useState(() => (recordId ? records.find(({ id }) => id === recordId) : newRecord));
  return record ? children(record) : <MissingRecordView />;
}
