export const scanCollections = {};
