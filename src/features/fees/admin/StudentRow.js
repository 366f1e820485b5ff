import { router } from 'expo-router';
import { Avatar, IconTile, ListRow } from '../../../components/index.js';
import { formatStudentName } from '../invoiceText.js';

/** A row that opens the page of `record.studentId`, unless that student has been deleted. */
export function StudentRow({ record, ...rowProps }) {
  const { studentId, studentName } = record;
  return (
    <ListRow
      leading={
        studentName ? <Avatar name={studentName} /> : <IconTile icon="account-off-outline" tone="neutral" size={40} />
      }
      title={formatStudentName(record)}
      onPress={studentName ? () => router.push(`/person/${studentId}`) : undefined}
      {...rowProps}
    />
  );
}
