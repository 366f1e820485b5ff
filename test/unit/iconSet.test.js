import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectGlyphs } from '../../scripts/iconSet.js';

test('maps an icon named in a JSX attribute to its code point', () => {
  assert.deepEqual(selectGlyphs('<Icon name="chevron-right" />'), { 'chevron-right': 0xf0142 });
});

test('selects the outline and off variants of a named icon', () => {
  const glyphMap = selectGlyphs("const device = 'camera';");

  assert.deepEqual(Object.keys(glyphMap), ['camera', 'camera-off', 'camera-outline']);
});

test('selects nothing for an identifier or a string that is not an icon name', () => {
  assert.deepEqual(selectGlyphs("const camera = 'permission-denied';"), {});
});
