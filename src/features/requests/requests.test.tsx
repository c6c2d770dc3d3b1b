import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { FILE_MAX_SIZE_BYTES } from '@domain/files';
import { cancelRequest } from '@functions/requests/cancelRequest';
import { readCollection } from '@tests/support/backend';
import { callFunction } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import { unavailableFunctions } from '@tests/support/functionsServer';
import { setOnline } from '@tests/support/phone/device';
import { addDeviceFile, deviceFiles, openedFiles } from '@tests/support/phone/fakeFiles';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@tests/support/phone/renderApp';
import {
  createTestRequest,
  readRequest,
  TEST_PDF,
  TEST_PDF_NAME,
  updateTestRequest,
  uploadTestDocument,
} from '@tests/support/requests';

jest.mock('expo-document-picker');

let owner: TestEmployee;
let officer: TestEmployee;

beforeEach(async () => {
  owner = await createTestEmployee({ fullName: 'Анна Орлова' });
  officer = await createTestEmployee({ fullName: 'Maria Petrova', role: 'hr' });
});

async function openService(employee: TestEmployee, name: RegExp) {
  await renderApp(employee);
  await openTab('Services');
  await pressButton(name);
}

describe('request forms', () => {
  it('submits an insurance request with a relative', async () => {
    await openService(owner, /Medical insurance/);
    await pressControl('radio', /^Family/);
    await pressButton('Add a relative');
    await fillField('Full name', 'Варя Орлова');
    await fillField('Date of birth', '30052021');

    await pressButton('Submit request');

    expect(await screen.findByText('Request submitted')).toBeOnTheScreen();
    expect(await readCollection('requests')).toMatchObject([
      { payload: { relatives: [{ fullName: 'Варя Орлова', birthDate: '2021-05-30' }] } },
    ]);
  });

  it('keeps the input when the server fails', async () => {
    unavailableFunctions.add('submitRequest');
    await openService(owner, /^Certificate/);
    await fillField('Comment', 'For the bank');

    await pressButton('Submit request');

    expect(await screen.findByText(/server is not responding/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('For the bank');
  });
});

describe('own request', () => {
  it('is cancelled after a confirmation', async () => {
    const requestId = await createTestRequest(owner);
    await openService(owner, /Income certificate/);

    await pressButton('Cancel request');
    await pressButton('Yes, cancel it');

    await screen.findAllByText('Cancelled');
    expect((await readRequest(requestId)).status).toBe('cancelled');
  });

  it('opens the attached PDF', async () => {
    const requestId = await createTestRequest(owner);
    const documentUrl = await uploadTestDocument(officer, requestId);
    await updateTestRequest(officer, requestId, { status: 'ready', documentUrl });
    await openService(owner, /Income certificate/);

    await pressButton('Open');

    await waitFor(() => expect(openedFiles).toMatchObject([{ name: TEST_PDF_NAME }]));
    expect(openedFiles.map(({ uri }) => deviceFiles.get(uri))).toEqual([TEST_PDF]);
  });

  it('opens from the stored copy after a restart while offline', async () => {
    await createTestRequest(owner, { comment: 'For the bank' });
    await openService(owner, /Income certificate/);
    setOnline(false);

    await restartApp();
    await openTab('Services');
    await pressButton(/Income certificate/);

    expect(screen.getByText('For the bank')).toBeOnTheScreen();
  });
});

describe('HR queue', () => {
  it('updates its counts when a request is taken', async () => {
    const requestId = await createTestRequest(owner);
    await createTestRequest(owner);
    await openService(officer, /HR queue/);
    await screen.findByText('Submitted 2');

    await updateTestRequest(officer, requestId, { status: 'in_progress' });

    expect(await screen.findByText('In progress 1')).toBeOnTheScreen();
  });

  it('lists under "Mine" only what the officer took', async () => {
    const otherOfficer = await createTestEmployee({ fullName: 'Chloe Evans', role: 'hr' });
    for (const assignee of [officer, otherOfficer]) {
      await updateTestRequest(assignee, await createTestRequest(owner), { status: 'in_progress' });
    }
    await openService(officer, /HR queue/);

    await pressControl('radio', 'Mine');

    expect(await screen.findByText('Assigned to Maria Petrova')).toBeOnTheScreen();
    expect(screen.queryByText('Assigned to Chloe Evans')).not.toBeOnTheScreen();
  });

  it('finds the closed request of an employee', async () => {
    await updateTestRequest(officer, await createTestRequest(owner), { status: 'ready' });
    await openService(officer, /HR queue/);

    await pressButton('Search');
    await fillField('Search by employee', 'орл');
    await pressButton(/Анна Орлова/);

    expect(await screen.findByText('Income certificate')).toBeOnTheScreen();
  });
});

describe('processing a request', () => {
  let requestId: string;

  beforeEach(async () => {
    requestId = await createTestRequest(owner, { delivery: 'scan' });
    await openService(officer, /HR queue/);
    await pressButton(/Income certificate/);
  });

  it('asks for the PDF before a scan is ready', async () => {
    await pressButton('Mark ready');

    expect(await screen.findByText(/the employee asked for a scan/)).toBeOnTheScreen();
  });

  it.each([
    { size: 9, message: 'This file is not a PDF.' },
    { size: FILE_MAX_SIZE_BYTES + 1, message: 'The file is larger than 10 MB.' },
  ])('refuses a file with "$message"', async ({ size, message }) => {
    const uri = addDeviceFile(Buffer.from('not a PDF'));
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri, size, name: 'scan.pdf', mimeType: 'application/pdf', lastModified: 0 }],
    });

    await pressButton(/Attach PDF/);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('shows the new status and keeps the typed comment when the owner cancels', async () => {
    await fillField('Comment for the employee', 'Ready on Friday');

    await callFunction(cancelRequest, owner, { requestId });

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment for the employee')).toHaveDisplayValue('Ready on Friday');
  });
});
