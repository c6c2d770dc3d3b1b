import { db, loadRules, resetBackend } from './backend';

beforeAll(loadRules);
beforeEach(resetBackend);
afterAll(() => db.terminate());
