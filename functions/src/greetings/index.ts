export const greetingCallables = {};
