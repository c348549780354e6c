import type { CountSummary } from '@phone-shop/domain';
import { Redirect, Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../../data';
import { QueryBoundary } from '../../../feedback';
import { Column, HeaderlessScreen, ThemeContext, themes } from '../../../ui';
import { CancelledState } from '../cancelled-state';
import { CodeEntrySheet } from './code-entry-sheet';
import { CountCamera } from './count-camera';
import { CountPanel } from './count-panel';
import { RemainingSheet } from './remaining-sheet';
import { useScanSession } from './scan-session';

const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: themes.dark.colors.background },
};

function ActiveCount({ count }: { count: CountSummary }): ReactNode {
  const session = useScanSession(count.id);
  const [sheet, setSheet] = useState<'codeEntry' | 'remaining' | null>(null);
  const openCodeEntry = useCallback(() => setSheet('codeEntry'), []);

  return (
    <Column isFlexible>
      <CountCamera session={session} isCovered={sheet !== null} onTypeCode={openCodeEntry} />
      <CountPanel count={count} onShowRemaining={() => setSheet('remaining')} />
      {sheet === 'codeEntry' && <CodeEntrySheet session={session} onClose={() => setSheet(null)} />}
      {sheet === 'remaining' && (
        <RemainingSheet countId={count.id} onClose={() => setSheet(null)} />
      )}
    </Column>
  );
}

function CountContent({ countId }: { countId: string }): ReactNode {
  const query = useLocalQuery('counts.get', { countId });
  const count = query.error ? undefined : query.data;

  if (!count || count.status === 'cancelled') {
    return (
      <HeaderlessScreen>
        <QueryBoundary query={query} skeleton={null}>
          {() => <CancelledState />}
        </QueryBoundary>
      </HeaderlessScreen>
    );
  }
  if (count.status === 'finished') {
    return <Redirect href={`/counts/${count.id}/report`} />;
  }
  return <ActiveCount count={count} />;
}

export function CountScreen(): ReactNode {
  const { countId } = useLocalSearchParams<{ countId: string }>();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={themes.dark}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style="light" />}
      <CountContent key={countId} countId={countId} />
    </ThemeContext>
  );
}
