import { httpsCallable } from 'firebase/functions';

import { assertOnline } from '../network';
import { getServices } from '../services';

/** Long enough for a function's cold start. */
const CALL_TIMEOUT_MS = 30_000;

export function createCallable<Input, Result = void>(name: string) {
  return async (input: Input): Promise<Result> => {
    assertOnline();
    const callable = httpsCallable<Input, Result>(getServices().functions, name, {
      timeout: CALL_TIMEOUT_MS,
    });
    return (await callable(input)).data;
  };
}
