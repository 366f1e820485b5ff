// Every form of the queries that `findQueries` cannot resolve, by location.
import { EXPORT_TABLES } from '../../../functions/features/exports/tables.js';
import { DELETED_RECORDS, RETAINED_RECORDS } from '../../../functions/features/privacy/userRecords.js';

const OLDEST_FIRST = [['openedAt', 'asc']];
const LATEST_FIRST = [['updatedAt', 'desc']];
const MEMBER_FIELDS = ['studentId', 'parentId', 'teacherId'];

function buildSource(path, equalityFields, orderBy = []) {
  return { path, where: equalityFields.map((field) => [field, '==']), orderBy };
}

function listSingleFieldSources(paths, fields) {
  return paths.flatMap((path) => fields.map((field) => buildSource(path, [field])));
}

const USER_RECORD_SOURCES = [...DELETED_RECORDS, ...RETAINED_RECORDS].map(({ collectionName, idField, isGroup }) => ({
  ...buildSource(collectionName, [idField]),
  isCollectionGroup: isGroup,
}));

export const DYNAMIC_QUERIES = {
  'src/features/chat/queries.js useOwnChannelsSource': [
    buildSource('chatChannels', ['parentId', 'isActive']),
    buildSource('chatChannels', ['teacherId', 'isActive']),
  ],
  'src/features/chat/queries.js useTeacherChannels': [
    buildSource('chatChannels', ['teacherId', 'isActive'], [['lastMessageAt', 'desc']]),
  ],
  'src/features/chat/queries.js useUnreadChannelCount': [
    buildSource('chatChannels', ['teacherId', 'isActive'], [['teacherUnreadCount', 'asc']]),
  ],
  'src/features/chat/queries.js useWardChannels': [buildSource('chatChannels', ['parentId', 'isActive', 'studentId'])],
  'src/features/courses/useStudentsWithoutRecord.js useStudentsWithoutRecord': [
    buildSource('participants', ['isConnected', 'studentId']),
    buildSource('submissions', ['batchId', 'assignmentId', 'studentId']),
  ],
  'src/features/doubts/queries.js buildSource': [buildSource('doubts', ['batchId', 'status'], OLDEST_FIRST)],
  'src/features/doubts/queries.js useStudentDoubts': [
    buildSource('doubts', ['studentId'], LATEST_FIRST),
    buildSource('doubts', ['studentId', 'status'], LATEST_FIRST),
  ],
  'src/features/doubts/queries.js useInboxDoubts': [[], ['subject']].flatMap((optionalFields) => [
    buildSource('doubts', ['batchId', 'status', ...optionalFields], OLDEST_FIRST),
    buildSource('doubts', ['batchId', 'status', 'assignedTeacherId', ...optionalFields], OLDEST_FIRST),
    buildSource('doubts', ['batchId', 'status', ...optionalFields], LATEST_FIRST),
  ]),
  'src/features/doubts/queries.js useInboxSummary': [buildSource('doubts', ['batchId', 'status'], OLDEST_FIRST)],
  'src/features/liveClasses/attendance/queries.js useInstituteAttendance': ['presentCount', 'studentCount'].map(
    (sum) => ({ path: 'liveSessions', where: [['startAt', '>=']], sum }),
  ),
  'functions/features/accounts/displayNames.js listNameCopies': listSingleFieldSources(
    ['enrolments', 'invoices', 'parentLinks', 'chatChannels'],
    MEMBER_FIELDS,
  ),
  'functions/features/assignments/replacedFiles.js deleteRemovedFiles': [
    { path: 'assignments', where: [['attachments', 'array-contains']] },
    { path: 'submissions', where: [['files', 'array-contains']] },
  ],
  'functions/features/courses/batches.js assertBatchUnused': listSingleFieldSources(
    ['enrolments', 'invoices', 'tests', 'materials', 'assignments', 'liveSessions', 'recordings'],
    ['batchId'],
  ),
  'functions/features/exports/csvExport.js buildPageQuery': Object.values(EXPORT_TABLES).flatMap(
    ({ collectionName, dateField }) => [
      buildSource(collectionName, [], [[dateField, 'asc']]),
      buildSource(collectionName, ['batchId'], [[dateField, 'asc']]),
    ],
  ),
  'functions/features/fees/ledgerStore.js listStudentDocuments': listSingleFieldSources(
    ['enrolments', 'invoices'],
    ['studentId'],
  ),
  'functions/features/fees/reminders.js markInvoices': [
    buildSource('invoices', ['status', 'isEnrolmentPending', 'reminderStage'], [['dueDate', 'asc']]),
  ],
  'functions/features/privacy/relationships.js listRelationships': listSingleFieldSources(
    ['enrolments', 'parentLinks', 'chatChannels'],
    MEMBER_FIELDS,
  ),
  'functions/features/privacy/removeDocuments.js findRecordDocuments': USER_RECORD_SOURCES,
  'functions/features/privacy/userRecords.js buildRecordsQuery': USER_RECORD_SOURCES,
  'functions/features/roster/directory.js listUsersByValues': [
    buildSource('users', ['phone']),
    { path: 'users', where: [['rosterKeys', 'array-contains-any']] },
  ],
};
