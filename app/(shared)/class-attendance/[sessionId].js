export { ClassAttendanceScreen as default } from '../../../src/features/liveClasses/attendance/ClassAttendanceScreen.js';
