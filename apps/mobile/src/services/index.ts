import { createContext } from 'react';
import { useRequiredContext } from '../state/required-context';
import type { ControlServices } from './controls';
import type { PlatformServices } from './platform';
import type { ScannerServices } from './scanner';
import type { SharingServices } from './sharing';
import type { StorageServices } from './storage';

export type * from './controls';
export type * from './platform';
export type * from './scanner';
export type * from './sharing';
export type * from './storage';

/** Everything outside the JavaScript process. An entry point passes it to `App`. */
export interface Services
  extends ControlServices, PlatformServices, ScannerServices, SharingServices, StorageServices {}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
