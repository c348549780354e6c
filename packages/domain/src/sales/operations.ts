import { returnDevice } from './return-device';
import { sellDevice } from './sell-device';

export const saleMutations = { 'devices.return': returnDevice, 'devices.sell': sellDevice };
