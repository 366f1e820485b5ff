export * from './features/accounts/endpoints.js';
export * from './features/courses/endpoints.js';
export * from './features/institute/endpoints.js';
