export const designers = {};
