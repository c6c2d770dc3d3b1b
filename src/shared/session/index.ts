export {
  changePassword,
  signInWithCodeToken,
  signInWithPassword,
  signOut,
  usePasswordChangeStore,
} from './sessionActions';
export { startSessionListener, useIdTokenStore } from './sessionListener';
export {
  getCurrentUserId,
  getSessionStatus,
  useCurrentEmployee,
  useHasRole,
  useSessionStore,
} from './sessionStore';
export { useTokenMaintenance } from './useTokenMaintenance';
export {
  updatePrivateProfile,
  useAccountDocumentsSync,
  useCompany,
  usePrivateProfile,
} from './accountDocuments';
export type { SessionStatus } from './sessionStore';
