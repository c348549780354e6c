import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createOwner } from '../support/api-users';
import { createUploadedDocument, publishPhoto } from '../support/documents-factories';
import { purchaseDevice, sellDevice } from '../support/factories';
import { launchBrowser } from '../support/preview';
import { createTestServer } from '../support/test-server';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

/** Opens the page of a published device with two photos, signed out. */
async function openListing() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const device = await purchaseDevice(owner, {
    device: { isPublic: true, listPriceKurus: 1_490_000 },
  });
  const { deviceId, purchaseId, labelCode } = device;
  await publishPhoto(owner, await createUploadedDocument(server, owner, { deviceId }), purchaseId);
  await publishPhoto(owner, await createUploadedDocument(server, owner, { deviceId }), purchaseId);

  const page = await browser.newPage({
    baseURL: server.apiUrl,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
  });
  onTestFinished(() => page.close());
  await page.goto(`/d/${labelCode}`);
  return { owner, device, page, firstPhoto: page.getByAltText('Apple iPhone 13, Photo 1') };
}

it('acceptance 11: the page shows the price and photos until the device is sold', async () => {
  const { owner, device, page, firstPhoto } = await openListing();
  expect(await page.getByText('₺14,900').isVisible()).toBe(true);
  expect(await firstPhoto.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(240);

  await sellDevice(owner, device);
  await page.goto(page.url());

  expect(await page.getByRole('heading').textContent()).toBe('No longer available');
});

it('stops serving a photo that the browser has loaded as soon as the device is sold', async () => {
  const { owner, device, page, firstPhoto } = await openListing();
  const photoUrl = await firstPhoto.evaluate((image: HTMLImageElement) => image.src);

  await sellDevice(owner, device);

  expect((await page.goto(photoUrl))?.status()).toBe(404);
});

it('scrolls to the photo of a pressed thumbnail', async () => {
  const { page } = await openListing();

  await page.getByRole('link', { name: 'Photo 2' }).click();

  await expect
    .poll(() => page.getByAltText('Apple iPhone 13, Photo 2').boundingBox())
    .toMatchObject({ x: 16 });
});

it("links the call and WhatsApp buttons to the store's number", async () => {
  const { page } = await openListing();

  expect(await page.getByRole('link', { name: 'Call' }).getAttribute('href')).toBe(
    'tel:+905000000001',
  );
  expect(await page.getByRole('link', { name: 'WhatsApp' }).getAttribute('href')).toContain(
    'https://wa.me/905000000001?text=Hello',
  );
});
