import fc from 'fast-check';

import { getTimestampFields, instantSchema } from './instants';

it('keeps every microsecond of a Timestamp through an instant and JSON', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1.7e9, max: 2.1e9 }),
      fc.nat(999_999),
      (seconds, microseconds) => {
        const timestamp = { seconds, nanoseconds: microseconds * 1000 };

        const storedInstant = JSON.parse(JSON.stringify(instantSchema.parse(timestamp)));

        expect(getTimestampFields(storedInstant)).toEqual(timestamp);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
