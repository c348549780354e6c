import type { ApiMember, ApiUser } from '../../dev/demo/store-client';
import type { BrowserPhone } from '../support/browser-phone';
import type { RunningServer } from '../support/start-server';

export interface ScenePhone extends BrowserPhone {
  /** Waits for `expectedText`, then saves the screen as `name` in each theme of the variant. */
  captureScreen(name: string, expectedText: string | RegExp): Promise<void>;
}

export interface SceneContext {
  server: RunningServer;
  /** The owner and the staff member of the main demo store. */
  owner: ApiMember;
  staff: ApiMember;
  /** True in the narrow Turkish variant, whose newest demo records have extreme values. */
  isExtreme: boolean;
  /** Opens the app at `path` on a new phone. A null `user` is signed out. */
  openPhone(user: ApiUser | null, path?: string): Promise<ScenePhone>;
}

/** A file under `scenes/` exports its scenes by name. */
export type Scene = (context: SceneContext) => Promise<void>;
