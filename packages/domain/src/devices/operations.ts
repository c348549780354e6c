import { addRepair } from './add-repair';
import { countDevices } from './count-devices';
import { deleteDevice } from './delete-device';
import { getDevice } from './get-device';
import { identifyDevice } from './identify-device';
import { listDevices } from './list-devices';
import { purchaseDevice } from './purchase-device';
import { updateDevice } from './update-device';
import { writeOffDevice } from './write-off-device';

export const deviceQueries = {
  'devices.count': countDevices,
  'devices.get': getDevice,
  'devices.identify': identifyDevice,
  'devices.list': listDevices,
};

export const deviceMutations = {
  'devices.addRepair': addRepair,
  'devices.delete': deleteDevice,
  'devices.purchase': purchaseDevice,
  'devices.update': updateDevice,
  'devices.writeOff': writeOffDevice,
};
