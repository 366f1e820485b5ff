import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSavedFile, findUnindexedFiles, reconcileIndex } from '../../src/features/media/fileIndex.js';

const MEGABYTE = 1024 ** 2;

/** Adds `files` in order of use and returns the paths that remain. */
function listRetainedPaths(files) {
  const savedFiles = files.reduce((result, file, usedAtMs) => addSavedFile(result, { size: 1, usedAtMs, ...file }), {});
  return Object.keys(savedFiles);
}

test('evicts the least recently used file when the cache exceeds 100 MB', () => {
  const files = ['first', 'second', 'first', 'third'].map((path) => ({ path, size: 40 * MEGABYTE }));

  assert.deepEqual(listRetainedPaths(files), ['first', 'third']);
});

test('keeps at most 500 cached files', () => {
  const files = Array.from({ length: 502 }, (_, fileIndex) => ({ path: `file-${fileIndex}` }));

  assert.equal(listRetainedPaths(files).length, 500);
});

test('never evicts a listed download', () => {
  const files = [{ path: 'video', size: 900 * MEGABYTE, isListed: true }, { path: 'photo' }];

  assert.deepEqual(listRetainedPaths(files), ['video', 'photo']);
});

test('replaces the older file of the same href', () => {
  const files = ['old', 'new'].map((path) => ({ path, href: '/materials/1', isListed: true }));

  assert.deepEqual(listRetainedPaths(files), ['new']);
});

test('keeps a file that only a draft refers to', () => {
  const index = { savedFiles: {}, drafts: { doubt: [{ fileName: 'photo' }] } };

  assert.deepEqual(findUnindexedFiles([{ fileName: 'photo' }, { fileName: 'partial' }], index), [
    { fileName: 'partial' },
  ]);
});

test('drops an entry whose file is missing', () => {
  const index = { savedFiles: { notes: { path: 'notes', fileName: 'notes.pdf' } }, drafts: {} };

  assert.deepEqual(reconcileIndex(index, []).savedFiles, {});
});

test('follows a file to its new uri', () => {
  const index = { savedFiles: { notes: { path: 'notes', fileName: 'notes.pdf', uri: 'file:///old' } }, drafts: {} };

  const { savedFiles } = reconcileIndex(index, [{ fileName: 'notes.pdf', uri: 'file:///new' }]);

  assert.equal(savedFiles.notes.uri, 'file:///new');
});
