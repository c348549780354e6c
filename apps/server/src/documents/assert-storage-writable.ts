import { randomUUID } from 'node:crypto';
import { StartupError } from '../environment';
import type { FileStorage } from './file-storage';

/** Reports an unusable directory at start-up, instead of at the first upload. */
export async function assertStorageWritable(fileStorage: FileStorage): Promise<void> {
  const directoryPath = `write-check-${randomUUID()}`;
  try {
    await fileStorage.writeFile(`${directoryPath}/file`, Buffer.alloc(0));
    await fileStorage.deleteDirectory(directoryPath);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Invalid configuration: DOCUMENT_DIRECTORY is not writable (${code})`);
  }
}
