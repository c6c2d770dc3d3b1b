import { GreetingsScreen } from './screens/GreetingsScreen';
import { GreetScreen } from './screens/GreetScreen';

export { BirthdayStrip } from './components/BirthdayStrip';
export { GreetingsRow } from './components/GreetingsRow';

export const greetingScreens = { Greet: GreetScreen, Greetings: GreetingsScreen };
