export { AttendanceScreen as default } from '../../src/features/liveClasses/attendance/AttendanceScreen.js';
