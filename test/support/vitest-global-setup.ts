import type { TestProject } from 'vitest/node';
import { createDatabasePrefix, dropDatabases } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    databasePrefix: string;
    dialect: 'sqlite' | 'postgres';
  }
}

export default function setUpDatabases(project: TestProject) {
  const databasePrefix = createDatabasePrefix();
  project.provide('databasePrefix', databasePrefix);
  return () => dropDatabases(databasePrefix);
}
