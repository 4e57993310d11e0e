import { readFileSync } from 'node:fs';
import { DATABASE_NAME } from '../../../src/services/storage/keys';

/** Counts the page's open IndexedDB transactions, for `waitForWrites`. Call before navigating. */
export function trackTransactions(page) {
  return page.addInitScript(() => {
    const openTransaction = IDBDatabase.prototype.transaction;
    window.openTransactionCount = 0;
    IDBDatabase.prototype.transaction = function (...args) {
      const transaction = openTransaction.apply(this, args);
      window.openTransactionCount++;
      for (const type of ['complete', 'abort']) {
        transaction.addEventListener(type, () => window.openTransactionCount--);
      }
      return transaction;
    };
  });
}

/** A queued write starts in the task that ends the previous one, so a count of 0 means an empty queue. */
export function waitForWrites(page) {
  return page.waitForFunction(() => window.openTransactionCount === 0);
}

export function readVersion1Records() {
  return JSON.parse(
    readFileSync(
      require.resolve('../../fixtures/recordsVersion1.json'),
      'utf8',
    ),
  );
}

/** Replaces the app's database. Reload the page to open it. */
export async function replaceRecords(page, records) {
  await waitForWrites(page);
  await page.evaluate(async values => {
    await window.pacemarkDev.appStorage.clear();
    await window.pacemarkDev.appStorage.setMany(values);
  }, records);
}

/** Runs in the page. Returns the original method. */
function replacePut(databaseName) {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...args) {
    if (this.transaction.db.name === databaseName) {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    }
    return put.apply(this, args);
  };
  return put;
}

export function failWritesAfterReload(page) {
  return page.addInitScript(replacePut, DATABASE_NAME);
}

/** Makes every write but a removal throw in the app's database. Resolves to the function that undoes this. */
export async function failWrites(page) {
  const originalPut = await page.evaluateHandle(replacePut, DATABASE_NAME);

  return () =>
    originalPut.evaluate(put => {
      IDBObjectStore.prototype.put = put;
    });
}

/** Renames a question in every stored record, so that the next launch finds it missing from the bank. */
export async function withdrawQuestion(page, questionId) {
  await waitForWrites(page);
  await page.evaluate(async id => {
    const { appStorage } = window.pacemarkDev;
    const entries = await appStorage.getMany(await appStorage.getAllKeys());
    await appStorage.setMany(
      Object.fromEntries(
        Object.entries(entries)
          .filter(([, value]) => value.includes(`"${id}"`))
          .map(([key, value]) => [
            key,
            value.replaceAll(`"${id}"`, `"${id}999"`),
          ]),
      ),
    );
  }, questionId);
}
