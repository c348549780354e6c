/** A path is relative, with `/` between its segments. */
export interface FileStorage {
  /** Atomic: a reader gets the whole file or none of it, also after a crash. */
  writeFile(path: string, content: Buffer): Promise<void>;
  /** Returns null if the file does not exist. */
  readFile(path: string): Promise<Buffer | null>;
  /** Also succeeds if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}
