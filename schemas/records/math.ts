export const mathCollections = {};
