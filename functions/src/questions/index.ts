export const questionCallables = {};
