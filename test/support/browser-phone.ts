import type { Language } from '@phone-shop/domain';
import type { FakeServices } from '@phone-shop/fakes';
import i18next from 'i18next';
import type { Page } from 'playwright-core';
import '../../apps/mobile/src/i18n/setup';
import type { ApiUser } from '../../dev/demo/store-client';
import { launchProfileOnDisk, type Preview } from './preview';

declare global {
  /** Defined by the preview, for functions passed to `page.evaluate`. */
  const fakeServices: FakeServices;
}

export interface BrowserPhoneOptions {
  apiUrl: string;
  user?: ApiUser | null;
  language?: Language;
  viewport?: { width: number; height: number };
  /** An incognito profile reads each database page through another process, which is slow. */
  isProfileOnDisk?: boolean;
}

function createActions(page: Page) {
  return {
    /** Presses the last match, which is the one in the topmost sheet or alert. */
    pressControl: (name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
      page.getByRole(role, { name, exact: true }).last().click(),
    /** Presses the first button or row whose text contains `text`. */
    pressRow: (text: string | RegExp) => page.getByRole('button', { name: text }).first().click(),
    fillField: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    setConnected: (isConnected: boolean) =>
      page.evaluate((value) => fakeServices.fakePlatform.setConnected(value), isConnected),
    async scanCode(text: string) {
      await page.waitForFunction(() => fakeServices.fakeScanner.isMounted());
      await page.evaluate((value) => fakeServices.fakeScanner.emitFrame(value), text);
    },
    async scrollDown(distance = 10_000) {
      await page.mouse.move(8, 300);
      await page.mouse.wheel(0, distance);
    },
  };
}

/** Opens the preview in a new browser profile, which is one phone with its own replica. */
export async function openBrowserPhone(
  preview: Preview,
  {
    apiUrl,
    user,
    language = 'en',
    viewport = { width: 390, height: 844 },
    isProfileOnDisk,
  }: BrowserPhoneOptions,
) {
  const credentials = user
    ? { token: user.token, userId: user.userId, email: user.email, expiresAt: user.expiresAt }
    : null;
  const localStorage = [
    { name: 'apiUrl', value: apiUrl },
    { name: 'session', value: JSON.stringify({ state: { credentials }, version: 0 }) },
  ];
  const options = {
    baseURL: preview.url,
    locale: language,
    viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  } as const;
  const context = isProfileOnDisk
    ? await launchProfileOnDisk(options)
    : await preview.browser.newContext(options);
  await context.setStorageState({ cookies: [], origins: [{ origin: preview.url, localStorage }] });
  const page = await context.newPage();

  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs every refused request, including those that a test provokes.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      consoleErrors.push(message.text());
    }
  });
  return {
    page,
    consoleErrors,
    t: i18next.getFixedT(language),
    close: () => context.close(),
    ...createActions(page),
  };
}

export type BrowserPhone = Awaited<ReturnType<typeof openBrowserPhone>>;
