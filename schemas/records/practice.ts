export const practiceCollections = {};
