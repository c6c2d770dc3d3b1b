export { Screen as HomeScreen } from '@/shared/ui';

export const feedScreens = {};
