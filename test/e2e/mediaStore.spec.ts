import { createHttpMediaStore } from '../../dev/client/httpMediaStore';
import { createAccount, createOperator } from '../../dev/factories/users';
import { buildEmulatorIdToken, functionsUrl } from '../../dev/tools/httpCallable';
import { LIMITS } from '../../domain/limits';
import { buildUniquePath, MEDIA_STORE_CONTRACT } from '../contracts/mediaStoreContract';
import { expect, test } from './support/fixtures';

/** A file's `uri` holds its content, so that no file is needed on disk. */
function createFile(text) {
  return { uri: text, sizeBytes: text.length };
}

async function createSubject(server, createUser = createAccount) {
  const { id: userId } = await createUser(server);
  await server.context.auth.createUser({ uid: userId });
  const idToken = buildEmulatorIdToken(userId);
  const store = createHttpMediaStore({
    functionsUrl,
    getIdToken: async () => idToken,
    readFileBytes: (uri) => new Blob([uri]).arrayBuffer(),
  });

  async function readUrl(url) {
    const headers = { Authorization: `Bearer ${idToken}` };
    const response = await fetch(store.getDownloadUri(url), { headers });
    return response.ok ? response.text() : '';
  }
  return { store, userId, createFile, readUrl };
}

test.describe('the shared MediaStore', () => {
  for (const [title, runCheck] of Object.entries(MEDIA_STORE_CONTRACT)) {
    test(title, async ({ server }) => runCheck(expect, await createSubject(server)));
  }

  test('refuses an upload under another user’s id', async ({ server }) => {
    const { store } = await createSubject(server);
    await expect(store.upload(createFile('photo'), buildUniquePath('other-user'))).rejects.toThrow(
      'status=403',
    );
  });

  test('refuses an upload over 10 MB', async ({ server }) => {
    const { store, userId } = await createSubject(server);
    const file = createFile('x'.repeat(LIMITS.uploadBytes + 1));
    await expect(store.upload(file, buildUniquePath(userId))).rejects.toThrow('uploadTooLarge');
  });

  test('serves a private file to its owner and operators alone', async ({ server }) => {
    const uploader = await createSubject(server);
    const stranger = await createSubject(server);
    const operator = await createSubject(server, createOperator);
    const url = await uploader.store.upload(
      createFile('id'),
      buildUniquePath(uploader.userId, 'private'),
    );

    expect({
      uploader: await uploader.readUrl(url),
      operator: await operator.readUrl(url),
      stranger: await stranger.readUrl(url),
      signedOutStatus: (await fetch(uploader.store.getDownloadUri(url))).status,
    }).toEqual({ uploader: 'id', operator: 'id', stranger: '', signedOutStatus: 403 });
  });
});
