import { LOOPBACK_HOST, PORTS } from '../../dev/emulators';

/** Signs in through the Auth emulator's REST API. Returns undefined for wrong credentials. */
export async function fetchIdToken({ email, password }: { email: string; password: string }) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Connection: 'close' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  return ((await response.json()) as { idToken?: string }).idToken;
}
