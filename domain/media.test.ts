import { expect, test } from 'vitest';

import { buildMediaPath, parseMediaUrl } from './media';

const PREFIX = 'https://media.example/';

test('parseMediaUrl reads back a built path', () => {
  const location = { userId: 'user-1', directory: 'private', fileId: 'file-1' };
  expect(parseMediaUrl(PREFIX + buildMediaPath(location), PREFIX)).toEqual(location);
});

test.each([
  'https://other.example/user/photos/file.jpg',
  'https://media.example.other.example/user/photos/file.jpg',
  'https://media.example/user/photos/../private/file.jpg',
  'https://media.example/user/photos/file.jpg?redirect=1',
])('parseMediaUrl rejects %s', (url) => {
  expect(parseMediaUrl(url, PREFIX)).toBeNull();
});
