import type { PushServices } from '../services';

export const nativePushServices: PushServices = {};
