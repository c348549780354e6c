import {
  Camera,
  PermissionStatus as NativePermissionStatus,
  type PermissionResponse,
} from 'expo-camera';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Permissions, PermissionStatus } from '../services';
import { createAndroidChannel } from './push';

function toPermissionStatus({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  if (status === NativePermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

export const nativePermissions: Permissions = {
  async getStatus(kind) {
    const response =
      kind === 'camera' ? Camera.getCameraPermissionsAsync() : Notifications.getPermissionsAsync();
    return toPermissionStatus(await response);
  },
  async requestPermission(kind) {
    if (kind === 'camera') {
      return toPermissionStatus(await Camera.requestCameraPermissionsAsync());
    }
    await createAndroidChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
};
