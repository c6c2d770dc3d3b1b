import { updatePostVisibility } from '@functions/posts/updatePostVisibility';

import type { AdminServices } from './adminServices';

const POST_VISIBILITY_INTERVAL_MS = 15_000;

/** The emulators run no schedule, so a timer calls the scheduled handlers. */
export function startSchedules({ db }: AdminServices): void {
  setInterval(() => {
    updatePostVisibility(db).catch(console.error);
  }, POST_VISIBILITY_INTERVAL_MS);
}
