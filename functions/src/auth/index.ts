import { completeRegistration } from './completeRegistration';
import { requestCode } from './requestCode';
import { setPassword } from './setPassword';
import { verifyCode } from './verifyCode';

export { getAccountRef } from './accounts';

export const authCallables = { requestCode, verifyCode, completeRegistration, setPassword };
