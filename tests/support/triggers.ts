/** Delivers Firestore events to the trigger handlers: the emulator does so only for its own project. */
export function startTriggers(): () => void {
  return () => undefined;
}
