import './silenceDebugLogs';

import { loadRules, resetBackend } from './backend';

beforeAll(loadRules);
beforeEach(resetBackend);
