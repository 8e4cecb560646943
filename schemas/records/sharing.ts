export const sharingCollections = {};
