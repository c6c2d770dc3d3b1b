import { parseReleaseConfig } from './releaseConfig';

const EXTRA = {
  ARTEL_FIREBASE_API_KEY: 'firebase-key',
  ARTEL_FIREBASE_PROJECT_ID: 'meridian',
  ARTEL_FUNCTIONS_REGION: 'europe-west1',
  ARTEL_BUGSNAG_API_KEY: 'bugsnag-key',
};

describe('parseReleaseConfig', () => {
  it('derives the HTTPS address of the functions', () => {
    expect(parseReleaseConfig(EXTRA).functionsUrl).toBe(
      'https://europe-west1-meridian.cloudfunctions.net',
    );
  });

  it.each(Object.keys(EXTRA))('names the missing value %s', (name) => {
    expect(() => parseReleaseConfig({ ...EXTRA, [name]: undefined })).toThrow(name);
  });
});
