export * from './colours';
export { findDevicesByIdentifiers } from './device-records';
export { batteryHealthSchema, MAX_STORAGE_GB, type DeviceFields } from './device-schemas';
export { formatStorage, getDeviceName, getIdentifierSuffix, listIdentifiers } from './device-text';
export { isSellerRequired, type Purchase } from './record-purchase';
export * from './tables';
export * from './transfer-device';
