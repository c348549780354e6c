import { DOCUMENT_TYPES, type DocumentType } from '@phone-shop/domain';
import CameraIcon from 'lucide-react-native/icons/camera';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImagesIcon from 'lucide-react-native/icons/images';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../i18n';
import { Chip, FieldMessage, Icon, MenuSheet, Row, type MenuItem } from '../../ui';
import type { Attachment } from './attachments';
import { usePickAttachments, type AttachmentSource } from './use-pick-attachments';

const SOURCE_ICONS = { camera: CameraIcon, gallery: ImagesIcon, pdf: FileTextIcon };

/** One button for each document type. It asks for the source and then opens that picker. */
export function AttachButtons({
  onPick,
}: {
  onPick: (attachments: Attachment[]) => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const pickAttachments = usePickAttachments();
  const [selectedType, setSelectedType] = useState<DocumentType | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function selectType(type: DocumentType): void {
    Keyboard.dismiss();
    setErrorMessage(null);
    setSelectedType(type);
  }

  function listSourceItems(type: DocumentType): MenuItem[] {
    const sources: AttachmentSource[] =
      type === 'photo' ? ['camera', 'gallery'] : ['camera', 'gallery', 'pdf'];
    return sources.map((source) => ({
      label: t(`documents.sources.${source}`),
      icon: SOURCE_ICONS[source],
      onSelect: () =>
        pickAttachments(type, source).then(onPick, (error) =>
          setErrorMessage(getErrorMessage(error)),
        ),
    }));
  }

  return (
    <>
      <Row gap="sm" canWrap>
        {DOCUMENT_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`documents.types.${type}`)}
            leading={<Icon icon={PlusIcon} size={16} color="accent" />}
            onPress={() => selectType(type)}
          />
        ))}
      </Row>
      <FieldMessage message={errorMessage} />
      {selectedType && (
        <MenuSheet
          title={t(`documents.addTitles.${selectedType}`)}
          items={listSourceItems(selectedType)}
          onClose={() => setSelectedType(null)}
        />
      )}
    </>
  );
}
