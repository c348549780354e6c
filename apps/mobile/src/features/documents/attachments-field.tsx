import { Image } from 'expo-image';
import XIcon from 'lucide-react-native/icons/x';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ValueBinding } from '../../forms';
import { IconButton, ListRow, RowGroup, Section } from '../../ui';
import { AttachButtons } from './attach-buttons';
import { toImageUri, type Attachment } from './attachments';
import { DOCUMENT_ICONS } from './document-icons';
import { ThumbnailFrame } from './thumbnail-frame';

const AttachmentThumbnail = memo(function AttachmentThumbnail({
  type,
  mimeType,
  contentBase64,
}: Attachment): ReactNode {
  return (
    <ThumbnailFrame icon={DOCUMENT_ICONS[type]}>
      {mimeType === 'image/jpeg' && (
        <Image
          source={toImageUri(contentBase64)}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </ThumbnailFrame>
  );
});

export function AttachmentsField({ value, onChange }: ValueBinding<Attachment[]>): ReactNode {
  const { t } = useTranslation();
  // Picked photos arrive only after they are resized, and `value` can change in the meantime.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  }, [value]);

  function addAttachments(attachments: Attachment[]): void {
    onChange([...latestValue.current, ...attachments]);
  }

  return (
    <Section title={t('documents.title')} detail={t('common.optional')}>
      {value.length > 0 && (
        <RowGroup>
          {value.map((attachment) => (
            <ListRow
              key={attachment.id}
              leading={<AttachmentThumbnail {...attachment} />}
              title={t(`documents.types.${attachment.type}`)}
              subtitle={attachment.fileName}
              trailing={
                <IconButton
                  icon={XIcon}
                  variant="muted"
                  label={t('documents.remove', { type: t(`documents.types.${attachment.type}`) })}
                  onPress={() => onChange(value.filter(({ id }) => id !== attachment.id))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <AttachButtons onPick={addAttachments} />
    </Section>
  );
}
