import type { CheckedRegistryStatus } from '@phone-shop/domain';
import CopyXIcon from 'lucide-react-native/icons/copy-x';
import RecycleIcon from 'lucide-react-native/icons/recycle';
import ShieldBanIcon from 'lucide-react-native/icons/shield-ban';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMarkIcon from 'lucide-react-native/icons/shield-question-mark';
import ShieldXIcon from 'lucide-react-native/icons/shield-x';
import type { IconComponent, Tone } from '../../ui';

export const STATUS_APPEARANCES: Record<
  CheckedRegistryStatus,
  { icon: IconComponent; tone: Tone }
> = {
  registered: { icon: ShieldCheckIcon, tone: 'success' },
  unregistered: { icon: ShieldXIcon, tone: 'danger' },
  refurbished: { icon: RecycleIcon, tone: 'accent' },
  cloned: { icon: CopyXIcon, tone: 'danger' },
  blocked: { icon: ShieldBanIcon, tone: 'danger' },
  unknown: { icon: ShieldQuestionMarkIcon, tone: 'caution' },
};
