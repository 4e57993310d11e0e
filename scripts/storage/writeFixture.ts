// Freezes a database of the current format, which every later release must open. See docs/storage.md.
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { loadDevServices } from '../../dev/services';
import { FORMAT_VERSION } from '../../src/services/storage/formatVersion';
import {
  getPlayedFixtureName,
  saveFixture,
} from '../../test/fixtures/fixtureFiles';
import { playFixture } from '../../test/fixtures/playFixture';

const DISCARDING_STORAGE = {
  getItem: async () => null,
  setItem: async () => {},
} as Partial<AsyncStorage> as AsyncStorage;

async function writeFixture(): Promise<void> {
  const services = await loadDevServices(DISCARDING_STORAGE, {
    getEpochMs: Date.now,
    getUptimeMs: Date.now,
    subscribeToForeground: () => () => {},
  });
  const filePath = saveFixture(
    getPlayedFixtureName(FORMAT_VERSION),
    await playFixture(services),
  );
  console.log(`Wrote ${filePath}`);
}

writeFixture().catch(error => {
  console.error(String(error));
  process.exitCode = 1;
});
