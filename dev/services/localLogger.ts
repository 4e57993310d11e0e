import type { Logger } from '../../src/services/types';

/** Keeps the logged errors instead of printing them. */
export function createLocalLogger() {
  const errors: { message: string; cause: unknown }[] = [];
  const logger: Logger = {
    logError: (message, cause) => errors.push({ message, cause }),
  };
  return { ...logger, errors };
}
