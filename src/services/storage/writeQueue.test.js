import { range } from 'es-toolkit';
import {
  advanceSeconds,
  installFakeTimers,
} from '../../../test/support/testApp';
import {
  blockCall,
  createTestStorage,
  delayCall,
  failCall,
} from '../../../test/support/testStorage';
import { createWriteQueue } from './writeQueue';

let storage;
let onWriteResult;
let queue;

beforeEach(() => {
  installFakeTimers();
  storage = createTestStorage([['stored', 'old']]);
  onWriteResult = jest.fn();
  queue = createWriteQueue(storage, onWriteResult);
});

test.each([
  ['slow', delayCall(5000)],
  ['failed', failCall],
])('a %s write is not overtaken by a later one', async (_, fault) => {
  storage.beforeWrite = jest.fn().mockImplementationOnce(fault);
  queue.setValues({ key: 'first' });
  queue.setValues({ key: 'second' });
  await advanceSeconds(5);
  expect(storage.writtenBatches.flat()).toEqual([
    ['key', 'first'],
    ['key', 'second'],
  ]);
});

test('reports each failure of a write, then its success', async () => {
  storage.beforeWrite = jest
    .fn()
    .mockImplementationOnce(failCall)
    .mockImplementationOnce(failCall);
  queue.removeKeys(['stored']);
  await advanceSeconds(4);
  expect(onWriteResult.mock.calls).toEqual([[true], [true], [false]]);
});

test('a read includes the queued writes and removals', async () => {
  storage.beforeWrite = blockCall;
  queue.setValues({ queued: 'first' });
  queue.setValues({ queued: 'second' });
  queue.removeKeys(['stored']);
  expect(await queue.getValues(['queued', 'stored'])).toEqual(['second', null]);
});

test('the key list includes the queued writes and removals', async () => {
  storage.beforeWrite = blockCall;
  queue.setValues({ queued: 'value' });
  queue.removeKeys(['stored']);
  expect(await queue.listKeys()).toEqual(['queued']);
});

test('no call exceeds the 999 bound variables of SQLite', async () => {
  const keyCounts = [];
  storage.beforeRead = keys => keyCounts.push(keys.length);
  storage.beforeWrite = batch => keyCounts.push(batch.length);
  const keys = range(0, 2500).map(index => `key-${index}`);
  queue.setValues(Object.fromEntries(keys.map(key => [key, key])));
  await queue.waitForWrites();
  expect(await queue.getValues(keys)).toEqual(keys);
  queue.removeKeys(keys);
  await queue.waitForWrites();
  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
});
