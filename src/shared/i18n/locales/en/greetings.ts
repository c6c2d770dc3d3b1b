export const greetings = {
  title: 'Greetings',
  empty: {
    title: 'No greetings yet',
    description: 'What colleagues write on your birthday will be kept here.',
  },
  birthdays: {
    title: 'Birthdays today',
    greet: 'Congratulate',
    sent: 'Sent',
    own: 'Your greetings',
  },
  form: {
    title: 'Birthday greeting',
    text: 'Your greeting',
    placeholder: 'Write a few warm words',
    suggestionsTitle: 'Or start from one of these',
    suggestions: {
      short: 'Happy birthday, {{name}}! Have a wonderful day 🎂',
      warm: '{{name}}, it is a joy to work with you. Wishing you health, luck and a great year ahead!',
      playful: 'Happy birthday! May your meetings be short and your holidays long 🎉',
    },
    submit: 'Send greeting',
  },
  success: { title: 'Greeting sent', description: '{{name}} will see it in the app.' },
  oncePerYear: 'You can send each colleague one greeting a year.',
  errors: {
    alreadyCongratulated: 'Already congratulated',
    notBirthday: 'You can send a greeting on the birthday or the day after.',
    selfGreeting: 'You cannot congratulate yourself.',
  },
};
