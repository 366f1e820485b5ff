export { InstituteAttendanceCard } from './attendance/InstituteAttendanceCard.js';
export { NextClassCard } from './schedule/NextClassCard.js';
export { TeacherAgenda } from './schedule/TeacherAgenda.js';
