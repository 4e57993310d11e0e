import { applyBatch, failCall } from '../../support/testStorage';

export const NO_FAULT = { allowedWriteCount: Infinity };

/**
 * Injects faults into a test storage. Under a fault, `allowedWriteCount` calls succeed. The next
 * writes only the keys that `keyMask` selects, then stalls until the next fault. With `isDeviceFull`
 * it throws instead, and removals succeed.
 */
export function injectWriteFaults(storage) {
  let fault = { ...NO_FAULT };
  let hasUnfinishedWrite = false;
  let resumeWrite = () => {};

  storage.beforeWrite = async batch => {
    const isRemoval = batch[0][1] === null;
    hasUnfinishedWrite = true;
    while (fault.allowedWriteCount <= 0 && !(fault.isDeviceFull && isRemoval)) {
      const { keyMask, isDeviceFull } = fault;
      applyBatch(
        storage.records,
        batch.filter((_, index) => keyMask[index % keyMask.length]),
      );
      if (isDeviceFull) {
        failCall();
      }
      await new Promise(resolve => (resumeWrite = resolve));
    }
    fault.allowedWriteCount -= 1;
    hasUnfinishedWrite = false;
  };

  return {
    hasUnfinishedWrite: () => hasUnfinishedWrite,
    setFault(nextFault) {
      fault = { ...nextFault };
      resumeWrite();
    },
  };
}
