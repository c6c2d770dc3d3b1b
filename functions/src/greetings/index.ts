import { sendGreeting } from './sendGreeting';

export const greetingCallables = { sendGreeting };
