import { randomUUID } from 'node:crypto';
import {
  formatMoney,
  getDeviceName,
  getDocumentUrlPath,
  toIstanbulTime,
  type DocumentType,
  type QueryOutput,
} from '@phone-shop/domain';
import sharp from 'sharp';
import type { DemoStore } from './demo-store';
import { drawPhonePhotos } from './device-photos';
import { drawIdCard, drawPaper } from './paper-documents';

const PHONE_COUNT = 6;

type Device = QueryOutput<'devices.get'>;

interface Drawing {
  type: DocumentType;
  svg: string;
}

function drawDocuments(device: Device): Drawing[] {
  const sellerName = device.history.find(({ id }) => id === device.purchaseId)?.customerName ?? '';
  const fields: [string, string][] = [
    ['Cihaz', getDeviceName(device)],
    ['IMEI', device.imei ?? ''],
    ['Tarih', toIstanbulTime(device.stockedAt).format('DD.MM.YYYY')],
  ];
  const cost = formatMoney(device.costKurus ?? 0, 'tr');
  return [
    ...drawPhonePhotos(device).map((svg) => ({ type: 'photo' as const, svg })),
    { type: 'id', svg: drawIdCard(sellerName) },
    device.warrantyEnd
      ? { type: 'warranty', svg: drawPaper('GARANTİ BELGESİ', fields) }
      : { type: 'invoice', svg: drawPaper('FATURA', [...fields, ['Tutar', cost]]) },
  ];
}

async function uploadDrawing(
  { server, owner }: DemoStore,
  documentId: string,
  svg: string,
): Promise<void> {
  const { statusCode } = await server.app.inject({
    method: 'PUT',
    url: getDocumentUrlPath({ storeId: owner.storeId, documentId }),
    headers: { authorization: `Bearer ${owner.token}` },
    body: await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer(),
  });
  if (statusCode !== 204) {
    throw new Error(`The upload of documentId=${documentId} failed with status=${statusCode}`);
  }
}

async function seedDeviceDocuments(store: DemoStore, deviceId: string): Promise<void> {
  const { owner } = store;
  const device = await owner.runQuery('devices.get', { deviceId });
  for (const [index, { type, svg }] of drawDocuments(device).entries()) {
    const { documentId } = await owner.runMutation(
      'documents.attach',
      { documentId: randomUUID(), type, mimeType: 'image/jpeg', transactionId: device.purchaseId },
      new Date(Date.parse(device.stockedAt) + index).toISOString(),
    );
    await uploadDrawing(store, documentId, svg);
    if (type === 'photo') {
      await owner.runMutation('documents.setPublic', {
        documentId,
        expectedPurchaseId: device.purchaseId,
        isPublic: device.isPublic,
      });
    }
  }
}

/** Gives the newest phones in stock their photos, the seller's ID and an invoice or a warranty. */
export async function seedDocuments(store: DemoStore): Promise<void> {
  const { items } = await store.owner.runQuery('devices.list', { status: 'in_stock' });
  const phones = items.filter(({ type }) => type === 'phone').slice(0, PHONE_COUNT);
  await Promise.all(phones.map(({ id }) => seedDeviceDocuments(store, id)));
}
