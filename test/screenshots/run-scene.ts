import { openBrowserPhone, type BrowserPhone } from '../support/browser-phone';
import type { Preview } from '../support/preview';
import type { Scene, SceneContext } from './scene';

const OUTPUT_DIRECTORY = 'screenshots';

const SETTLE_DELAY_MS = 350;
// A skeleton that outlasts this is the state that the scene means to capture.
const SKELETON_TIMEOUT_MS = 3000;

export const VARIANTS = {
  en: { language: 'en', viewport: { width: 390, height: 844 }, colorSchemes: ['dark', 'light'] },
  tr: { language: 'tr', viewport: { width: 430, height: 932 }, colorSchemes: ['light'] },
  narrow: { language: 'tr', viewport: { width: 320, height: 692 }, colorSchemes: ['light'] },
} as const;

export type VariantName = keyof typeof VARIANTS;

/** Runs the scene and returns the pathnames that it captured. A console error fails it. */
export async function runScene(
  preview: Preview,
  variantName: VariantName,
  scene: Scene,
  context: Omit<SceneContext, 'openPhone'>,
) {
  const { colorSchemes, ...phoneOptions } = VARIANTS[variantName];
  const phones: BrowserPhone[] = [];
  const pathnames: string[] = [];

  async function captureScreen(
    { page, t, waitForText }: BrowserPhone,
    name: string,
    expectedText: string | RegExp,
  ) {
    await waitForText(expectedText);
    await page
      .getByRole('progressbar', { name: t('common.loading'), exact: true })
      .first()
      .waitFor({ state: 'hidden', timeout: SKELETON_TIMEOUT_MS })
      .catch(() => undefined);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${variantName}-${colorScheme}.png`,
      });
    }
    pathnames.push(new URL(page.url()).pathname);
  }

  try {
    await scene({
      ...context,
      async openPhone(user, path = '/') {
        const phone = await openBrowserPhone(preview, {
          ...phoneOptions,
          apiUrl: context.server.apiUrl,
          user,
        });
        phones.push(phone);
        await phone.page.goto(path);
        return {
          ...phone,
          captureScreen: (name, expectedText) => captureScreen(phone, name, expectedText),
        };
      },
    });
    if (phones.some(({ consoleErrors }) => consoleErrors.length > 0)) {
      throw new Error('The browser console has errors');
    }
    return pathnames;
  } catch (error) {
    console.error(...phones.flatMap(({ consoleErrors }) => consoleErrors));
    await phones
      .at(-1)
      ?.page.screenshot({ path: `${OUTPUT_DIRECTORY}/failures/${scene.name}.${variantName}.png` });
    throw error;
  } finally {
    await Promise.all(phones.map((phone) => phone.close()));
  }
}
