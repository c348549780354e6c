import type { DocumentType } from '@phone-shop/domain';
import type { ApiMember } from '../../../dev/demo/store-client';
import { createOwner } from '../../support/api-users';
import { attachDocument } from '../../support/documents-factories';
import { getDevice, purchaseDevice } from '../../support/factories';
import { getNewestDevice } from '../demo-records';
import type { SceneContext, ScenePhone } from '../scene';

async function listDocuments(member: ApiMember, type: DocumentType) {
  return (await member.runQuery('documents.list', { type })).items;
}

async function pickAttachment(
  { t, pressControl }: ScenePhone,
  type: DocumentType,
  source: 'camera' | 'pdf',
) {
  await pressControl(t(`documents.types.${type}`));
  await pressControl(t(`documents.sources.${source}`));
}

export async function captureArchive({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, pressControl, pressRow } = await openPhone(owner, '/archive');
  await captureScreen('archive', t('documents.types.photo'));
  await pressControl(t('documents.filters.deviceId'));
  await captureScreen('archive-device-filter', '…');
  await pressControl(t('common.close'));
  await pressControl(t('documents.filters.type'));
  await captureScreen('archive-type-filter', t('documents.filterByType'));
  await pressControl(t('documents.types.other'));
  await pressControl(t('documents.filters.customerId'));
  await pressRow('0500');
  await captureScreen('archive-no-results', t('documents.noResultsMessage'));
}

export async function captureViewer({ owner, openPhone }: SceneContext) {
  const [photo] = await listDocuments(owner, 'photo');
  const [idImage] = await listDocuments(owner, 'id');
  const { t, page, captureScreen, scrollDown } = await openPhone(
    owner,
    `/devices/${photo.deviceId}`,
  );
  await captureScreen('documents-device-photo', t('documents.title'));
  await scrollDown();
  await captureScreen('documents-section', t('documents.title'));
  await page.goto(`/documents/${photo.id}`);
  await captureScreen('document-photo', t('documents.showOnPage'));
  await page.goto(`/documents/${idImage.id}`);
  await captureScreen('document-id', t('documents.share'));
  await page.mouse.dblclick(200, 280, { delay: 40 });
  await captureScreen('document-zoomed', t('documents.share'));
  await page.route('**/stores/*/documents/**', (route) => route.abort());
  await page.reload();
  await captureScreen('document-load-failed', t('documents.loadFailed'));
}

export async function captureLockedDocument({ staff, openPhone }: SceneContext) {
  const [idImage] = await listDocuments(staff, 'id');
  const { t, captureScreen } = await openPhone(staff, `/documents/${idImage.id}`);
  await captureScreen('document-locked', t('documents.lockedId'));
}

export async function captureAttachments({ owner, openPhone }: SceneContext) {
  const phone = await openPhone(owner, `/devices/${(await getNewestDevice(owner)).id}/sell`);
  const { t, page, captureScreen, pressControl, scrollDown } = phone;
  await pickAttachment(phone, 'photo', 'camera');
  await pickAttachment(phone, 'invoice', 'pdf');
  await scrollDown();
  await captureScreen('attachments', 'fatura.pdf');
  await pressControl(t('documents.types.id'));
  await captureScreen('attachments-source', t('documents.sources.gallery'));
  await page.evaluate(() => (fakeServices.fakePlatform.permissionStatuses.camera = 'blocked'));
  await pressControl(t('documents.sources.camera'));
  await captureScreen('attachments-camera-blocked', t('documents.permissionTitles.camera'));
}

export async function captureUploads({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const { deviceId } = await purchaseDevice(owner, { device: { isPublic: true } });
  const phone = await openPhone(owner, '/archive');
  const { t, page, captureScreen, pressRow, scrollDown, waitForText } = phone;
  await captureScreen('archive-empty', t('documents.emptyTitle'));
  await attachDocument(owner, { type: 'warranty', deviceId });
  await pressRow(t('documents.types.warranty'));
  await captureScreen('document-not-uploaded', t('documents.notUploadedTitle'));

  await page.goto(`/devices/${deviceId}`);
  await page.evaluate(() => (fakeServices.fakeFiles.pickedImages = [new Uint8Array(8)]));
  await pickAttachment(phone, 'photo', 'camera');
  await waitForText(t('documents.uploadFailed'));
  await page.route('**/stores/*/documents/**', () => undefined);
  await pickAttachment(phone, 'invoice', 'pdf');
  const progressText = t('documents.uploadProgress', { percent: 50 });
  await waitForText(progressText);
  await scrollDown();
  await captureScreen('documents-uploads', progressText);
  await pressRow(progressText);
  await captureScreen('document-pdf', 'fatura.pdf');
}

export async function capturePublicPage({ server, owner, openPhone }: SceneContext) {
  const photo = (await listDocuments(owner, 'photo')).find(({ isPublic }) => isPublic);
  const { labelCode } = await getDevice(owner, { deviceId: photo?.deviceId ?? '' });
  const { modelText, listPriceKurus } = await getNewestDevice(owner);
  const deviceWithoutPhotos = await purchaseDevice(await createOwner(server), {
    device: { brand: null, modelText, listPriceKurus, warrantyEnd: '2099-03-14', isPublic: true },
  });

  const { page, captureScreen, scrollDown } = await openPhone(
    null,
    `${server.apiUrl}/d/AAAAAAAAAA`,
  );
  await captureScreen('public-page-unavailable', /No longer available|Artık satışta değil/);
  await page.goto(`${server.apiUrl}/d/${deviceWithoutPhotos.labelCode}`);
  await captureScreen('public-page-no-photos', 'WhatsApp');
  await page.goto(`${server.apiUrl}/d/${labelCode}`);
  await captureScreen('public-page', 'WhatsApp');
  await scrollDown();
  await captureScreen('public-page-end', 'WhatsApp');
  await page.setViewportSize({ width: 1100, height: 720 });
  await captureScreen('public-page-wide', 'WhatsApp');
}
