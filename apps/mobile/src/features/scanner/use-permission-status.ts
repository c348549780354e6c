import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices, type PermissionKind, type PermissionStatus } from '../../services';

interface PermissionState {
  /** Null until the first read. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

/** Reads a system permission, and again when the user returns from Settings or a system dialog. */
export function usePermissionStatus(kind: PermissionKind): PermissionState {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function readStatus(): void {
      void permissions.getStatus(kind).then(setStatus);
    }
    readStatus();
    const subscription = AppState.addEventListener('change', readStatus);
    return () => subscription.remove();
  }, [permissions, kind]);

  return { status, requestPermission: () => permissions.requestPermission(kind).then(setStatus) };
}
