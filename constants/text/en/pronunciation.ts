export const pronunciation = {};
