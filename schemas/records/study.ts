export const studyCollections = {};
