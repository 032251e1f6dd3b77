import type { Config } from './config';
import type { Database } from './database/connection';
import type { MediaStorage } from './features/media/storage';

/** What the entry point constructs and every group of routes receives. */
export interface Dependencies {
  config: Config;
  database: Database;
  mediaStorage: MediaStorage;
}
