import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from './types';

export function createBugsnagCrashReporter(apiKey: string): CrashReporter {
  // Console and network breadcrumbs stay off: they can hold message text and file names.
  Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['state', 'error'] });
  return { reportError: (error) => Bugsnag.notify(error) };
}
