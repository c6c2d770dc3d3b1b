export const questionScreens = {};
