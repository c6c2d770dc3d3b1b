import { query, where } from 'firebase/firestore';

import { countDocuments, getCollectionRef } from '@/shared/firebase';

export function countPendingAccounts(): Promise<number> {
  return countDocuments(
    query(
      getCollectionRef('employees'),
      where('approved', '==', false),
      where('declined', '==', false),
    ),
  );
}
