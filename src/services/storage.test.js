import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadDocumentCache } from './documentCache.js';
import { getCacheStorage, getDurableStorage } from './storage.js';

test('restores a stored Date', async () => {
  await getDurableStorage('asha').setItem('attempt', { deadline: new Date(5) });

  expect(await getDurableStorage('asha').getItem('attempt')).toEqual({ deadline: new Date(5) });
});

test('reads the version 1 key and value format', async () => {
  await AsyncStorage.setItem('marigold:1:durable:asha:attempt', '{"deadline":{"$date":5}}');

  expect(await getDurableStorage('asha').getItem('attempt')).toEqual({ deadline: new Date(5) });
});

test("does not list another user's entries", async () => {
  await getDurableStorage('asha-2').setItem('attempt', 1);

  expect(await getDurableStorage('asha').listEntries()).toEqual([]);
});

test('evicts the cache to store an answer when storage is full', async () => {
  await getCacheStorage('om').setItem('home', 'cached');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await getDurableStorage('asha').setItem('answer', '42');

  expect(await AsyncStorage.getAllKeys()).toEqual(['marigold:1:durable:asha:answer']);
});

test('keeps the later value when an earlier write is retried', async () => {
  const storage = getDurableStorage('asha');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await Promise.all([storage.setItem('answer', '4'), storage.setItem('answer', '42')]);

  expect(await storage.getItem('answer')).toBe('42');
});

test('evicts the oldest cached documents above the size limit', async () => {
  const cache = await loadDocumentCache('asha');
  ['first', 'second', 'third', 'fourth'].forEach((key) => cache.setData(key, 'x'.repeat(400_000)));

  await cache.closeCache();

  expect((await getCacheStorage('asha').listEntries()).map(([key]) => key)).toEqual(['second', 'third', 'fourth']);
});
