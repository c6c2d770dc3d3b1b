export const greetingScreens = {};
