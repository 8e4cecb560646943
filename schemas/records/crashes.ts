export const crashCollections = {};
