import { createTestEmployee, type TestEmployee, updateEmployee } from '@tests/support/employees';
import { createTestQuestion } from '@tests/support/questions';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

let author: TestEmployee;
let questionPath: string;

beforeEach(async () => {
  author = await createTestEmployee();
  questionPath = `questions/${await createTestQuestion(author, { anonymous: true })}`;
});

function queryByAuthor(reader: TestEmployee | null) {
  return getClientDb(reader).collection('questions').where('authorId', '==', author.id).get();
}

describe('reading questions/{id}', () => {
  it('allows the author', async () => {
    await expectAllowed(queryByAuthor(author));
  });

  it.each([{ approved: false }, { deactivated: true }])(
    'denies an author with %j',
    async (fields) => {
      await updateEmployee(author, fields);

      await expectDenied(queryByAuthor(author));
    },
  );

  it('denies a signed-out client', async () => {
    await expectDenied(queryByAuthor(null));
  });
});

describe.each(['employee', 'editor', 'hr', 'manager', 'admin'] as const)('another %s', (role) => {
  it('cannot read the question', async () => {
    const db = getClientDb(await createTestEmployee({ role }));

    await expectDenied(db.doc(questionPath).get());
  });

  it('cannot query by author', async () => {
    await expectDenied(queryByAuthor(await createTestEmployee({ role })));
  });

  it('cannot learn the author from the rate limit', async () => {
    const db = getClientDb(await createTestEmployee({ role }));

    await expectDenied(db.doc(`rateLimits/sendQuestion-${author.id}`).get());
  });
});

describe('writing questions/{id}', () => {
  it('denies the author a create', async () => {
    await expectDenied(getClientDb(author).collection('questions').add({ authorId: author.id }));
  });

  it('denies the author a delete', async () => {
    await expectDenied(getClientDb(author).doc(questionPath).delete());
  });

  it('denies a manager an answer', async () => {
    const db = getClientDb(await createTestEmployee({ role: 'manager' }));

    await expectDenied(db.doc(questionPath).update({ status: 'answered', answer: 'Yes' }));
  });
});
