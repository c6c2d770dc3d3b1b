export const editor = { errors: { eventEndBeforeStart: 'The event must end after it starts' } };
