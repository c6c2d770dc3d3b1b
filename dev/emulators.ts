export const PROJECT_ID = 'demo-artel';
export const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525, metro: 8081 };

/** Where the app finds its local backend. */
export interface BackendAddress {
  host: string;
  projectId: string;
  firestorePort: number;
  functionsUrl: string;
}

export function getEmulatorAddress(host: string): BackendAddress {
  return {
    host,
    projectId: PROJECT_ID,
    firestorePort: PORTS.firestore,
    functionsUrl: `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}

export function getSmtpUrl(port: number): string {
  return `smtp://${LOOPBACK_HOST}:${port}?requireTLS=false`;
}
