import { reviewAccounts } from './reviewAccounts';

export const adminCallables = { reviewAccounts };
