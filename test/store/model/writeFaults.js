import { applyBatch, failCall } from '../../support/testStorage';

export const NO_FAULT = { allowedWriteCount: Infinity };

/**
 * Injects faults into a test storage. Under a fault, `allowedWriteCount` calls succeed. The next
 * writes only the keys that `keyMask` selects, then throws or stalls until the next fault.
 */
export function injectWriteFaults(storage) {
  let fault = { ...NO_FAULT };
  let hasUnfinishedWrite = false;
  let resumeWrite = () => {};

  storage.beforeWrite = async batch => {
    hasUnfinishedWrite = true;
    while (fault.allowedWriteCount === 0) {
      const { keyMask, isThrowing } = fault;
      applyBatch(
        storage.records,
        batch.filter((_, index) => keyMask[index % keyMask.length]),
      );
      if (isThrowing) {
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
