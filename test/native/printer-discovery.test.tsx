import { DeviceEventEmitter, NativeModules } from 'react-native';
import type * as PrinterDiscovery from '../../apps/mobile/src/adapters/printer-discovery';

// react-native-zeroconf reads its native module when it is imported.
NativeModules.RNZeroconf = { scan: jest.fn(), stop: jest.fn() };
const { discoverPrinters } = jest.requireActual<typeof PrinterDiscovery>(
  '../../apps/mobile/src/adapters/printer-discovery',
);

const SERVICE = { name: 'Zebra ZD421', addresses: ['fe80::1', '192.168.1.50'], port: 9100 };

const onPrintersChange = jest.fn();
const onAccessDenied = jest.fn();
let stopDiscovery: () => void;

beforeEach(() => {
  jest.clearAllMocks();
  stopDiscovery = discoverPrinters({ onPrintersChange, onAccessDenied });
});

afterEach(() => stopDiscovery());

it('lists a resolved printer with its IPv4 address', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  expect(onPrintersChange).toHaveBeenLastCalledWith([
    { name: 'Zebra ZD421', host: '192.168.1.50', port: 9100 },
  ]);
});

it('ignores a printer that has only an IPv6 address', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', { ...SERVICE, addresses: ['fe80::1'] });

  expect(onPrintersChange).not.toHaveBeenCalled();
});

it('removes a printer that leaves the network', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  DeviceEventEmitter.emit('RNZeroconfRemove', { name: 'Zebra ZD421' });

  expect(onPrintersChange).toHaveBeenLastCalledWith([]);
});

it('reports a denied local network permission', () => {
  DeviceEventEmitter.emit('RNZeroconfError', { code: -65570 });

  expect(onAccessDenied).toHaveBeenCalledTimes(1);
});

it('reports nothing after it is stopped', () => {
  stopDiscovery();

  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  expect(onPrintersChange).not.toHaveBeenCalled();
});
