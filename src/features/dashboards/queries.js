import { mapQuery } from '../../hooks/queries.js';
import { useAggregates } from '../../hooks/useAggregates.js';

function buildRoleSource(role) {
  return {
    path: 'users',
    where: [
      ['role', '==', role],
      ['deletionRequestedAt', '==', null],
    ],
  };
}

const COUNT_SOURCES = [
  buildRoleSource('student'),
  buildRoleSource('teacher'),
  { path: 'batches', where: [['active', '==', true]] },
];

export function useInstituteCounts() {
  return mapQuery(useAggregates(COUNT_SOURCES), ([studentCount, teacherCount, batchCount]) => ({
    studentCount,
    teacherCount,
    batchCount,
  }));
}
