import { createContext } from 'react';
import { useRequiredContext } from '../state/required-context';
import type { ControlServices } from './controls';
import type { CountFeedbackServices } from './count-feedback';
import type { FileServices } from './files';
import type { PlatformServices } from './platform';
import type { PrintingServices } from './printing';
import type { PushServices } from './push';
import type { ScannerServices } from './scanner';
import type { SharingServices } from './sharing';
import type { StorageServices } from './storage';
import type { WebViewServices } from './web-view';

export type * from './controls';
export type * from './platform';
export type * from './web-view';
export type * from './files';
export type * from './count-feedback';
export type * from './printing';
export type * from './push';
export type * from './scanner';
export type * from './sharing';
export type * from './storage';

/** Everything outside the JavaScript process. An entry point passes it to `App`. */
export interface Services
  extends
    ControlServices,
    PushServices,
    PrintingServices,
    CountFeedbackServices,
    FileServices,
    WebViewServices,
    PlatformServices,
    ScannerServices,
    SharingServices,
    StorageServices {}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
