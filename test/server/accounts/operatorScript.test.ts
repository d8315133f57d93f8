import execa from 'execa';
import { expect, it } from 'vitest';

import { createAccount, createOperator, createUser } from '../../../dev/factories/users';
import { getCollection, readDocument, readQuery } from '../../../functions/src/core/firestore';
import { createTestServer } from '../../support/server';

function runOperatorScript(projectId: string, command: string, address: string) {
  const args = ['scripts/operator.ts', command, address, '--project', projectId];
  return execa('tsx', args, { preferLocal: true });
}

it('grants the role by sign-in address, with an audit entry', async () => {
  const server = createTestServer();
  const { id } = await createUser(server, { email: 'ana@example.com' });
  await runOperatorScript(server.projectId, 'grant', 'Ana@Example.com');

  expect((await readDocument(server.db, 'users', id))?.roles).toEqual(['owner', 'operator']);
  expect(await readQuery(getCollection(server.db, 'auditLog'))).toMatchObject([
    { action: 'grantOperator', subjectId: id, operator: null },
  ]);
});

it('revokes the role', async () => {
  const server = createTestServer();
  const { id, email } = await createOperator(server);
  await runOperatorScript(server.projectId, 'revoke', email);
  expect((await readDocument(server.db, 'users', id))?.roles).toEqual(['owner']);
});

it('fails for an address with no profile', async () => {
  const server = createTestServer();
  const { email } = await createAccount(server);
  await expect(runOperatorScript(server.projectId, 'grant', email)).rejects.toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`No profile for address=${email}`),
  });
});
