export const greetings = { errors: { alreadyCongratulated: 'Already congratulated' } };
