import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildMediaPath, parseMediaPath } from '../../functions/domain/mediaPaths.js';

const idArbitrary = fc.stringMatching(/^[A-Za-z0-9][\w-]{0,40}$/);

test('parses every path that it builds', () => {
  fc.assert(
    fc.property(idArbitrary, idArbitrary, idArbitrary, (authorId, parentId, fileId) => {
      const parts = { authorId, scope: 'submission', parentId, fileName: `${fileId}.pdf` };

      assert.deepEqual(parseMediaPath(buildMediaPath(parts)), {
        ...parts,
        kind: 'pdf',
        contentType: 'application/pdf',
      });
    }),
    { seed: 3 },
  );
});

const INVALID_PATHS = {
  'a parent directory segment': 'users/a/doubt/../file.jpg',
  'an encoded separator': 'users/a/doubt/b%2F..%2Fc/file.jpg',
  'an extra segment': 'users/a/doubt/b/c/file.jpg',
  'a query string': 'users/a/doubt/b/file.jpg?acl',
  'a trailing line break': 'users/a/doubt/b/file.jpg\n',
  'an unknown scope': 'users/a/constructor/b/file.jpg',
  'an unknown extension': 'users/a/material/b/file.html',
  'a video in a submission': 'users/a/submission/b/file.mp4',
  'a PDF in a doubt': 'users/a/doubt/b/file.pdf',
  'no value': null,
};

for (const [description, path] of Object.entries(INVALID_PATHS)) {
  test(`rejects a path with ${description}`, () => {
    assert.equal(parseMediaPath(path), null);
  });
}
