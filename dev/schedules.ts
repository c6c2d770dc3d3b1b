import type { AdminServices } from './adminServices';

/** The emulators run no schedule, so a timer calls the scheduled handlers. */
export function startSchedules(_services: AdminServices): void {}
