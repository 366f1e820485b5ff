import accounts from './accounts.json';
import common from './common.json';
import courses from './courses.json';
import institute from './institute.json';

export const hindiCatalogues = [accounts, common, courses, institute];
