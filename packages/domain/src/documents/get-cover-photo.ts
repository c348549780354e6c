import { object } from 'yup';
import { resolveAlias } from '../aliases/aliases';
import { defineQuery } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { selectDocuments } from './document-records';

/** Returns the device's first public photo, otherwise its first photo, otherwise null. */
export const getCoverPhoto = defineQuery({
  permission: 'member',
  input: object({ deviceId: idSchema.required() }).exact(),

  async runQuery(context, { deviceId }) {
    const photo = await selectDocuments(context)
      .where('document.deviceId', '=', resolveAlias(context, deviceId))
      .where('document.type', '=', 'photo')
      .where('document.mimeType', '=', 'image/jpeg')
      .orderBy('isPublic', 'desc')
      .orderBy('document.createdAt')
      .orderBy('document.id')
      .limit(1)
      .executeTakeFirst();
    return photo ?? null;
  },
});
