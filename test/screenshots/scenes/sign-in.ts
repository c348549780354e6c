import type { Route } from 'playwright-core';
import { createEmail, createOwner, readLatestCode } from '../../support/api-users';
import type { SceneContext } from '../scene';

export async function captureSignUp({ server, openPhone }: SceneContext) {
  const { t, captureScreen, fillField, pressControl } = await openPhone(null);
  await captureScreen('sign-in', t('auth.title'));
  await fillField(t('auth.email'), 'kemal@');
  await pressControl(t('auth.sendCode'));
  await captureScreen('sign-in-invalid', t('validation.email'));

  const email = createEmail();
  await fillField(t('auth.email'), email);
  await pressControl(t('auth.sendCode'));
  await captureScreen('sign-in-code', t('auth.codeTitle'));
  await fillField(t('auth.code'), '000000');
  await captureScreen('sign-in-code-incorrect', t('errors.CODE_INCORRECT'));

  await fillField(t('auth.code'), await readLatestCode(server, email));
  await captureScreen('sign-in-create-store', t('stores.onboardingTitle'));
  await pressControl(t('stores.create'));
  await captureScreen('sign-in-create-store-invalid', t('validation.required'));
}

export async function captureInitialSync({ server, openPhone }: SceneContext) {
  const { email } = await createOwner(server);
  const { t, page, captureScreen, fillField, pressControl, waitForText } = await openPhone(null);
  const pullRoute = new Promise<Route>((resolve) => void page.route('**/sync.pull', resolve));
  await fillField(t('auth.email'), email);
  await pressControl(t('auth.sendCode'));
  await waitForText(t('auth.codeTitle'));
  await fillField(t('auth.code'), await readLatestCode(server, email));
  await captureScreen('sign-in-download', t('sync.initialTitle'));
  await (await pullRoute).abort();
  await captureScreen('sign-in-download-failed', t('sync.initialFailedTitle'));
}
