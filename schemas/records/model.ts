export const modelCollections = {};
