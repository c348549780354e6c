import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorState, NotFoundState } from '../../feedback';
import { HeaderlessScreen, Screen, ScrollBody } from '../../ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="">
      <ScrollBody>
        <NotFoundState />
      </ScrollBody>
    </Screen>
  );
}

export function CrashScreen({
  error,
  retry,
}: Pick<ErrorBoundaryProps, 'error'> & { retry: () => unknown }): ReactNode {
  return (
    <HeaderlessScreen>
      <ScrollBody>
        <ErrorState error={error} onRetry={retry} />
      </ScrollBody>
    </HeaderlessScreen>
  );
}
