import accounts from './accounts.json';
import announcements from './announcements.json';
import assignments from './assignments.json';
import authoring from './authoring.json';
import chat from './chat.json';
import common from './common.json';
import courses from './courses.json';
import dashboards from './dashboards.json';
import doubts from './doubts.json';
import exams from './exams.json';
import exports from './exports.json';
import fees from './fees.json';
import institute from './institute.json';
import liveClasses from './liveClasses.json';
import materials from './materials.json';
import media from './media.json';
import notifications from './notifications.json';
import parents from './parents.json';
import performance from './performance.json';
import privacy from './privacy.json';
import recordings from './recordings.json';
import roster from './roster.json';
import thread from './thread.json';

export const hindiCatalogues = [
  accounts,
  announcements,
  assignments,
  authoring,
  chat,
  common,
  courses,
  dashboards,
  doubts,
  exams,
  exports,
  fees,
  institute,
  liveClasses,
  materials,
  media,
  notifications,
  parents,
  performance,
  privacy,
  recordings,
  roster,
  thread,
];
