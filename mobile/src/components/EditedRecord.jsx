import { useState } from 'react';
import MissingRecordView from './MissingRecordView';

/**
 * Renders `children(record)` for the record with `recordId`, or for `newRecord` without an ID. If another phone
 * deletes the record, its last version is retained, so that its form keeps the typed text.
 */
export default function EditedRecord({ records, recordId, newRecord, children }) {
  const currentRecord = recordId ? records.find(({ id }) => id === recordId) : newRecord;
  const [record, setRecord] = useState(currentRecord);
  if (currentRecord && currentRecord !== record) setRecord(currentRecord);
  return record ? children(record) : <MissingRecordView />;
}
