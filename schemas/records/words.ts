export const wordCollections = {};
