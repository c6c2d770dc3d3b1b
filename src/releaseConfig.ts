import { z } from 'zod';

const valueSchema = z.string().min(1);

const releaseConfigSchema = z.object({
  ARTEL_FIREBASE_API_KEY: valueSchema,
  ARTEL_FIREBASE_PROJECT_ID: valueSchema,
  ARTEL_FUNCTIONS_REGION: valueSchema,
  ARTEL_BUGSNAG_API_KEY: valueSchema,
});

/** Reads the `extra` section of app.config.ts. A missing value throws with its name. */
export function parseReleaseConfig(extra: unknown) {
  const config = releaseConfigSchema.parse(extra);
  const projectId = config.ARTEL_FIREBASE_PROJECT_ID;
  return {
    firebaseOptions: { apiKey: config.ARTEL_FIREBASE_API_KEY, projectId },
    functionsUrl: `https://${config.ARTEL_FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
    bugsnagApiKey: config.ARTEL_BUGSNAG_API_KEY,
  };
}
