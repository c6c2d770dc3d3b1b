export { AdministrationRow } from './components/AdministrationRow';

export const adminScreens = {};
