import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { object, string } from 'yup';
import type { FileStorage } from '../documents/file-storage';
import { parseEnvironment, type Environment } from '../environment';

const environmentSchema = object({ DOCUMENT_DIRECTORY: string().required() });

export function createDiskStorage(environment: Environment): FileStorage {
  const rootDirectory = resolve(
    parseEnvironment(environmentSchema, environment).DOCUMENT_DIRECTORY,
  );
  return {
    async writeFile(path, content) {
      const filePath = join(rootDirectory, path);
      await mkdir(dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFileAtomic(filePath, content, { mode: 0o600 });
    },

    async readFile(path) {
      try {
        return await readFile(join(rootDirectory, path));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    deleteDirectory: (path) => rm(join(rootDirectory, path), { recursive: true, force: true }),
  };
}
