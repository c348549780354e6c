import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices, type PermissionKind, type PermissionStatus } from '../../services';

interface PermissionState {
  /** Null until the first read. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

/**
 * Reads a system permission on mount, and again when the user returns from Settings or a system
 * dialog. All callers share one status, so each of them sees the result of another's request.
 */
export function usePermissionStatus(kind: PermissionKind): PermissionState {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', kind];
  const { data: status = null, refetch } = useQuery({
    queryKey,
    queryFn: () => permissions.getStatus(kind),
    staleTime: 0,
    gcTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(queryKey, await permissions.requestPermission(kind));
  }
  return { status, requestPermission };
}
