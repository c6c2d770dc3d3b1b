import { createNativeStackNavigator } from '@react-navigation/native-stack';

import {
  AccountSetupScreen,
  AccountStatusScreen,
  RequestCodeScreen,
  SignInScreen,
  VerifyCodeScreen,
} from '@/features/auth';
import { DeleteAccountScreen } from '@/features/profile';
import type { AuthRoutes } from '@/shared/routes';
import type { SessionStatus } from '@/shared/session';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator({ status }: { status: Exclude<SessionStatus, 'active'> }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
      {status === 'setup' && <Stack.Screen name="AccountSetup" component={AccountSetupScreen} />}
      {status !== 'signedOut' && status !== 'setup' && (
        <>
          <Stack.Screen name="AccountStatus">
            {(props) => <AccountStatusScreen {...props} status={status} />}
          </Stack.Screen>
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
