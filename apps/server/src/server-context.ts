import type pg from 'pg';
import type { SessionLoader } from './auth/session-loader';
import type { ServerConfig } from './config';
import type { ServerDatabase } from './database/tables';
import type { ServerServices } from './services';
import type { ChangeListener } from './sync/change-listener';

export interface ServerContext extends ServerServices {
  config: ServerConfig;
  database: ServerDatabase;
  /** The connections of `database`, for pipelined transactions. */
  pool: pg.Pool;
  changeListener: ChangeListener;
  sessionLoader: SessionLoader;
}
