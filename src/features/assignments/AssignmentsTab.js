import { useUser } from '../../contexts/UserContext.js';
import { StaffAssignmentList } from './staff/StaffAssignmentList.js';
import { StudentAssignmentList } from './student/StudentAssignmentList.js';

export function AssignmentsTab({ batch }) {
  return useUser().role === 'student' ? (
    <StudentAssignmentList batches={[batch]} />
  ) : (
    <StaffAssignmentList batch={batch} />
  );
}
