import type { ScanResult } from '@phone-shop/domain';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { HapticPattern } from '../../../services';
import type { ColorName, IconComponent } from '../../../ui';

interface ResultStyle {
  color: ColorName;
  icon: IconComponent;
  haptic: HapticPattern;
}

export const RESULT_STYLES: Record<ScanResult, ResultStyle> = {
  counted: { color: 'success', icon: CircleCheckIcon, haptic: 'success' },
  duplicate: { color: 'caution', icon: RepeatIcon, haptic: 'warning' },
  sold_found: { color: 'warning', icon: TriangleAlertIcon, haptic: 'impact' },
  unknown: { color: 'danger', icon: CircleXIcon, haptic: 'error' },
};
