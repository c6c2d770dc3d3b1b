import fc from 'fast-check';

import { type RequestStatus, requestStatusSchema } from './requests';
import { getHistorySteps, getTransitionSteps } from './requestTransitions';

const STATUSES = requestStatusSchema.options;

const LEGAL_STEPS = [
  'null → submitted',
  'submitted → in_progress',
  'submitted → cancelled',
  'in_progress → ready',
  'in_progress → rejected',
];

/** Returns the history of a request after it is asked to move to each of `targetStatuses`. */
function applyTransitions(targetStatuses: RequestStatus[]) {
  let status: RequestStatus = 'submitted';
  const history = getHistorySteps(status);
  for (const targetStatus of targetStatuses) {
    const steps = getTransitionSteps(status, targetStatus);
    if (!steps) continue;
    history.push(...steps);
    status = targetStatus;
  }
  return history;
}

function checkHistories(check: (history: ReturnType<typeof applyTransitions>) => void) {
  const histories = fc.array(fc.constantFrom(...STATUSES)).map(applyTransitions);
  fc.assert(fc.property(histories, check), { seed: 20270109, numRuns: 500 });
}

describe('the history after any sequence of transitions', () => {
  it('holds only legal steps', () => {
    checkHistories((history) => {
      const steps = history.map(({ fromStatus, toStatus }) => `${fromStatus} → ${toStatus}`);
      expect(LEGAL_STEPS).toEqual(expect.arrayContaining(steps));
    });
  });

  it('starts each step at the status of the previous one', () => {
    checkHistories((history) => {
      const expectedStatuses = [null, ...history.slice(0, -1).map((step) => step.toStatus)];
      expect(history.map((step) => step.fromStatus)).toEqual(expectedStatuses);
    });
  });

  it('numbers the steps from 0 without a gap', () => {
    checkHistories((history) => {
      expect(history.map((step) => step.sequenceNumber)).toEqual([...history.keys()]);
    });
  });
});
