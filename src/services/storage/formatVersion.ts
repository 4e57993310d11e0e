export const FORMAT_VERSION = 2;

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(
      `Stored format version ${storedVersion} is newer than the supported version ${FORMAT_VERSION}`,
    );
    this.name = 'NewerFormatError';
  }
}

export function assertSupportedVersion(storedVersion: number): void {
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }
}
