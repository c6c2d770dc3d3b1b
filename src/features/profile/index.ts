import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditPhoneScreen } from './screens/EditPhoneScreen';
import { SecurityScreen } from './screens/SecurityScreen';

export { useLocaleSync } from './hooks/useLocaleSync';
export { DeleteAccountScreen };
export { ProfileScreen } from './screens/ProfileScreen';

export const profileScreens = {
  EditPhone: EditPhoneScreen,
  Security: SecurityScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};
