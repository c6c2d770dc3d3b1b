type CleanupTask = () => unknown;

let controller = new AbortController();
const cleanupTasks = new Set<CleanupTask>();

/** Aborts when the current account's data is cleared. Check it before storing an asynchronous result. */
export function getAccountSignal(): AbortSignal {
  return controller.signal;
}

/** Registers a task that runs at each sign-out and deactivation. */
export function addAccountCleanupTask(task: CleanupTask): void {
  cleanupTasks.add(task);
}

/** Closes the account's listeners and removes its data from memory and from the device. */
export async function clearAccountData(): Promise<void> {
  controller.abort();
  controller = new AbortController();
  await Promise.all([...cleanupTasks].map(async (task) => task()));
}
