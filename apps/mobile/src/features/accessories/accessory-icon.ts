import { normalizeSearchText } from '@phone-shop/domain';
import BatteryChargingIcon from 'lucide-react-native/icons/battery-charging';
import CableIcon from 'lucide-react-native/icons/cable';
import CarFrontIcon from 'lucide-react-native/icons/car-front';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import MemoryStickIcon from 'lucide-react-native/icons/memory-stick';
import PackageIcon from 'lucide-react-native/icons/package';
import PlugIcon from 'lucide-react-native/icons/plug';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SpeakerIcon from 'lucide-react-native/icons/speaker';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { IconComponent } from '../../ui';

// The first match wins, so "şarj kablosu" is a cable and not a charger.
const ICON_PATTERNS: [RegExp, IconComponent][] = [
  [/kilif|kapak|\bcase|cover/, SmartphoneIcon],
  [/kulaklik|headphone|earphone|buds|pods/, HeadphonesIcon],
  [/hoparlor|speaker/, SpeakerIcon],
  [/power ?bank|batarya|battery/, BatteryChargingIcon],
  [/kablo(?!suz)|cable/, CableIcon],
  [/\barac\b|\bcar\b/, CarFrontIcon],
  [/sarj|adapt|charger/, PlugIcon],
  [/koruyucu|\bcami?\b|protector|glass/, ShieldCheckIcon],
  [/kordon|strap/, WatchIcon],
  [/hafiza|bellek|memory/, MemoryStickIcon],
];

/** Chooses an icon by the Turkish and English keywords in `name`. */
export function getAccessoryIcon(name: string): IconComponent {
  const normalizedName = normalizeSearchText(name);
  return ICON_PATTERNS.find(([pattern]) => pattern.test(normalizedName))?.[1] ?? PackageIcon;
}
