import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { FakeServices } from '@phone-shop/fakes';
import { SyncClient } from '@phone-shop/sync';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppProviders } from '../../../apps/mobile/src/app-providers';

const IDLE_INTERVAL_MS = 500;

/** Includes hidden screens. React creates a new props object whenever an element renders. */
function listTextProps() {
  return screen.UNSAFE_root.findAll(({ type }: { type: unknown }) => type === 'Text').map(
    ({ props }: { props: { children?: unknown } }) => props,
  ) as { children?: unknown }[];
}

export function renderProfiledApp(services: FakeServices, initialUrl = '/') {
  let commitCount = 0;

  async function waitUntilIdle() {
    do {
      commitCount = 0;
      await waitForDelay(IDLE_INTERVAL_MS);
    } while (commitCount > 0);
  }

  /** Returns the texts that `runAction` made React render, and the queries that it ran. */
  async function profileAction(runAction: () => Promise<unknown>) {
    await waitUntilIdle();
    const previousProps = new Set(listTextProps());
    const runQuery = jest.spyOn(SyncClient.prototype, 'runQuery');

    await runAction();
    await waitUntilIdle();

    const queryNames = runQuery.mock.calls.map(([, name]) => name);
    runQuery.mockRestore();
    return {
      queryNames: queryNames.sort(),
      renderedTexts: listTextProps()
        .filter((props) => !previousProps.has(props))
        .map(({ children }) => children)
        .filter((children) => typeof children === 'string'),
    };
  }

  render(
    <AppProviders services={services}>
      <Profiler id="routes" onRender={() => commitCount++}>
        <ExpoRoot context={getMockContext('apps/mobile/src/app')} location={initialUrl} />
      </Profiler>
    </AppProviders>,
  );
  return { profileAction };
}
