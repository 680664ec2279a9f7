/** The device rejected a write, usually because it is full. */
export class StorageError extends Error {
  constructor(message: string, cause: unknown) {
    super(message, { cause });
    this.name = 'StorageError';
  }
}

/** Converts the rejection of an adapter's write. valueName says what was being written. */
export async function convertWriteError(write: Promise<void>, valueName: string): Promise<void> {
  try {
    await write;
  } catch (error) {
    throw new StorageError(`Cannot store ${valueName}`, error);
  }
}
