import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';
import { createTestRequest } from '@tests/support/requests';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

let owner: TestEmployee;
let requestPath: string;

beforeEach(async () => {
  owner = await createTestEmployee();
  requestPath = `requests/${await createTestRequest(owner)}`;
});

function getRequestRef(employee: TestEmployee | null) {
  return getClientDb(employee).doc(requestPath);
}

describe.each([
  ['requests/{id}', (reader: TestEmployee | null) => getRequestRef(reader).get()],
  [
    'requests/{id}/events',
    (reader: TestEmployee | null) => getRequestRef(reader).collection('events').get(),
  ],
])('reading %s', (_path, readAs) => {
  it('allows the owner', async () => {
    await expectAllowed(readAs(owner));
  });

  it('allows an HR officer', async () => {
    await expectAllowed(readAs(await createTestEmployee({ role: 'hr' })));
  });

  it.each(['employee', 'editor', 'manager', 'admin'] as const)(
    'denies another %s',
    async (role) => {
      await expectDenied(readAs(await createTestEmployee({ role })));
    },
  );

  it.each([{ approved: false }, { deactivated: true }])(
    'denies an owner with %j',
    async (fields) => {
      await updateEmployee(owner, fields);

      await expectDenied(readAs(owner));
    },
  );

  it('denies a signed-out client', async () => {
    await expectDenied(readAs(null));
  });
});

describe('listing requests', () => {
  it('allows an employee their own', async () => {
    const requests = getClientDb(owner).collection('requests');

    await expectAllowed(requests.where('employeeId', '==', owner.id).get());
  });

  it('denies an employee the queue', async () => {
    const requests = getClientDb(owner).collection('requests');

    await expectDenied(requests.where('status', '==', 'submitted').get());
  });
});

describe.each([
  ['the owner', async () => owner],
  ['an HR officer', () => createTestEmployee({ role: 'hr' })],
])('a write by %s', (_writer, getWriter) => {
  it('cannot create a request', async () => {
    const writer = await getWriter();

    await expectDenied(getClientDb(writer).collection('requests').add({ employeeId: writer.id }));
  });

  it('cannot change the status', async () => {
    await expectDenied(getRequestRef(await getWriter()).update({ status: 'ready' }));
  });

  it('cannot delete the request', async () => {
    await expectDenied(getRequestRef(await getWriter()).delete());
  });

  it('cannot add an event', async () => {
    const events = getRequestRef(await getWriter()).collection('events');

    await expectDenied(events.add({ toStatus: 'ready' }));
  });
});
