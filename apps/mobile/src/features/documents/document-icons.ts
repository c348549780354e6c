import type { DocumentType } from '@phone-shop/domain';
import FileIcon from 'lucide-react-native/icons/file';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { IconComponent } from '../../ui';

export const DOCUMENT_ICONS: Record<DocumentType, IconComponent> = {
  photo: ImageIcon,
  id: IdCardIcon,
  invoice: ReceiptTextIcon,
  warranty: ShieldCheckIcon,
  other: FileIcon,
};
