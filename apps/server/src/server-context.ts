import type { ServerConfig } from './config';
import type { ServerDatabase } from './database/tables';
import type { ServerServices } from './services';
import type { ChangeListener } from './sync/change-listener';

export interface ServerContext extends ServerServices {
  config: ServerConfig;
  database: ServerDatabase;
  changeListener: ChangeListener;
}
