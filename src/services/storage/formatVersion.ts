import { SCORING_VERSION } from '../../modules/history/scoringVersion';

export const FORMAT_VERSION = 2;

/** The stored data was written by a newer release. */
export class NewerFormatError extends Error {
  name = 'NewerFormatError';
}

export function assertSupportedVersion(
  formatVersion: number,
  scoringVersion = SCORING_VERSION,
): void {
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored format version ${formatVersion} is newer than the supported version ${FORMAT_VERSION}`,
    );
  }
  if (scoringVersion > SCORING_VERSION) {
    throw new NewerFormatError(
      `Stored scoring version ${scoringVersion} is newer than the supported version ${SCORING_VERSION}`,
    );
  }
}
