export { AuditLogScreen as default } from '../../src/features/accounts/AuditLogScreen.js';
