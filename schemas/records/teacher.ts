export const teacherCollections = {};
