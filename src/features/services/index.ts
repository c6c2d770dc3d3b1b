export { Screen as ServicesScreen } from '@/shared/ui';
