export const scenes = [{ name: 'exports-form', userId: 'admin-nisha', path: '/exports' }];
