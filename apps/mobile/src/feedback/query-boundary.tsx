import type { RequiredPermission } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useHasPermission } from '../data';
import { DetailSkeleton, ScrollBody } from '../ui';
import { ErrorState, NoPermissionState } from './error-state';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Fills a screen with the query's error or skeleton until it has data. */
export function QueryBoundary<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.error) {
    return (
      <ScrollBody>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollBody>
    );
  }
  return query.data === undefined ? <ScrollBody>{skeleton}</ScrollBody> : children(query.data);
}

/** Fills a screen with an explanation if the member lacks the permission, as after a deep link. */
export function PermissionBoundary({
  permission,
  children,
}: {
  permission: RequiredPermission;
  children: ReactNode;
}): ReactNode {
  const isAllowed = useHasPermission(permission);
  return isAllowed ? (
    children
  ) : (
    <ScrollBody>
      <NoPermissionState />
    </ScrollBody>
  );
}
