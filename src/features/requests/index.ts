import { CertificateFormScreen } from './screens/CertificateFormScreen';
import { HrQueueScreen } from './screens/HrQueueScreen';
import { HrRequestScreen } from './screens/HrRequestScreen';
import { InsuranceFormScreen } from './screens/InsuranceFormScreen';
import { RequestScreen } from './screens/RequestScreen';

export { REQUEST_TYPE_ICONS } from './components/appearance';
export { HrQueueRow } from './components/queue/HrQueueRow';
export { OwnRequestList } from './components/OwnRequestList';

export const requestScreens = {
  CertificateForm: CertificateFormScreen,
  HrQueue: HrQueueScreen,
  HrRequest: HrRequestScreen,
  InsuranceForm: InsuranceFormScreen,
  Request: RequestScreen,
};
