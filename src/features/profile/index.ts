export { Screen as ProfileScreen } from '@/shared/ui';

export const profileScreens = {};
