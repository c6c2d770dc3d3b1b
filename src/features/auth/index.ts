export { setPassword } from './api/authApi';
export { EmployeeDetailsFields } from './components/EmployeeDetailsFields';
export { AccountSetupScreen } from './screens/AccountSetupScreen';
export { AccountStatusScreen } from './screens/AccountStatusScreen';
export { RequestCodeScreen } from './screens/RequestCodeScreen';
export { SignInScreen } from './screens/SignInScreen';
export { VerifyCodeScreen } from './screens/VerifyCodeScreen';
