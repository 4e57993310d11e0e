import { range } from 'es-toolkit';
import { createLocalLogger } from '../../../dev/services/localLogger';
import {
  advanceSeconds,
  installFakeTimers,
} from '../../../test/support/testApp';
import {
  blockCall,
  createTestStorage,
  delayCall,
  failCall,
  failUnlessRemoval,
} from '../../../test/support/testStorage';
import { createWriteQueue } from './writeQueue';

let storage;
let onFailingChange;
let queue;

beforeEach(() => {
  installFakeTimers();
  storage = createTestStorage([['stored', 'old']]);
  onFailingChange = jest.fn();
  queue = createWriteQueue(storage, createLocalLogger(), onFailingChange);
});

test.each([
  ['slow', delayCall(5000)],
  ['failed', failCall],
])('a %s write is not overtaken by a later one', async (_, fault) => {
  storage.beforeWrite = jest.fn().mockImplementationOnce(fault);
  queue.enqueueChanges({ key: 'first' });
  queue.enqueueChanges({ key: 'second' });
  await advanceSeconds(5);
  expect(storage.writtenBatches.flat()).toEqual([
    ['key', 'first'],
    ['key', 'second'],
  ]);
});

test('reports a failing write, then its success', async () => {
  storage.beforeWrite = jest
    .fn()
    .mockImplementationOnce(failCall)
    .mockImplementationOnce(failCall);
  queue.enqueueChanges({ stored: null });
  await advanceSeconds(4);
  expect(onFailingChange.mock.calls).toEqual([[true], [false]]);
});

test('a read includes the queued writes and removals', async () => {
  storage.beforeWrite = blockCall;
  queue.enqueueChanges({ queued: 'first' });
  queue.enqueueChanges({ queued: 'second' });
  queue.enqueueChanges({ stored: null });
  expect(await queue.getValues(['queued', 'stored'])).toEqual(['second', null]);
});

test('the key list includes the queued writes and removals', async () => {
  storage.beforeWrite = blockCall;
  queue.enqueueChanges({ queued: 'value' });
  queue.enqueueChanges({ stored: null });
  expect(await queue.listKeys()).toEqual(['queued']);
});

test('no call exceeds the 999 bound variables of SQLite', async () => {
  const keyCounts = [];
  storage.beforeRead = keys => keyCounts.push(keys.length);
  storage.beforeWrite = batch => keyCounts.push(batch.length);
  const keys = range(0, 2500).map(index => `key-${index}`);
  queue.enqueueChanges(Object.fromEntries(keys.map(key => [key, key])));
  await queue.waitForWrites();
  expect(await queue.getValues(keys)).toEqual(keys);
  queue.enqueueChanges(Object.fromEntries(keys.map(key => [key, null])));
  await queue.waitForWrites();
  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
});

test('reports no success while an older write is still queued', async () => {
  storage.beforeWrite = jest
    .fn(blockCall)
    .mockImplementationOnce(failCall)
    .mockImplementationOnce(() => {});
  queue.enqueueChanges({ first: 'value' });
  queue.enqueueChanges({ second: 'value' });
  await advanceSeconds(2);
  expect(storage.records.has('first')).toBe(true);
  expect(onFailingChange.mock.calls).toEqual([[true]]);
});

describe('an immediate removal', () => {
  test('follows the queued writes', async () => {
    queue.enqueueChanges({ first: 'value' });
    queue.enqueueChanges({ second: 'value' });
    await queue.applyChangesNow({ stored: null });
    expect(storage.writtenBatches.flat().map(([key]) => key)).toEqual([
      'first',
      'second',
      'stored',
    ]);
  });

  test('overtakes a failing write', async () => {
    storage.beforeWrite = failUnlessRemoval;
    queue.enqueueChanges({ queued: 'value' });
    await queue.applyChangesNow({ stored: null });
    expect(storage.records.has('stored')).toBe(false);
  });

  test('is not undone by the write that it overtook', async () => {
    storage.beforeWrite = jest.fn().mockImplementationOnce(failCall);
    queue.enqueueChanges({ stored: 'new', other: 'value' });
    await queue.applyChangesNow({ stored: null });
    await queue.waitForWrites();
    expect([...storage.records]).toEqual([['other', 'value']]);
  });

  test('that fails rejects, and keeps the queued write', async () => {
    storage.beforeWrite = failCall;
    queue.enqueueChanges({ stored: 'new' });
    await expect(queue.applyChangesNow({ stored: null })).rejects.toThrow();
    expect(await queue.getValues(['stored'])).toEqual(['new']);
  });
});
