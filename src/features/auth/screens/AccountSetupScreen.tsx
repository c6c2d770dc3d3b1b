import { useState } from 'react';

import { useAction } from '@/shared/data';
import { signOut, useSessionStore } from '@/shared/session';

import { RegistrationForm } from '../components/RegistrationForm';
import { ResetPasswordForm } from '../components/ResetPasswordForm';

/** The step after a verified code: a profile for a new address, a new password for a known one. */
export function AccountSetupScreen() {
  // Read once: the employee document appears while the registration form is still submitting.
  const [isRegistered] = useState(() => !!useSessionStore.getState().session?.employee);
  const cancellation = useAction(signOut);

  return isRegistered ? (
    <ResetPasswordForm onCancel={cancellation.run} />
  ) : (
    <RegistrationForm onCancel={cancellation.run} />
  );
}
