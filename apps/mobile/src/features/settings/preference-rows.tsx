import { LANGUAGES, THEME_PREFERENCES } from '@phone-shop/domain';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import MoonIcon from 'lucide-react-native/icons/moon';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SunIcon from 'lucide-react-native/icons/sun';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../state/app-stores';
import { IconCircle, ListRow, MenuSheet, type IconComponent, type MenuItem } from '../../ui';

const THEME_ICONS = { system: SmartphoneIcon, light: SunIcon, dark: MoonIcon };
const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

interface ChoiceRowProps {
  icon: IconComponent;
  title: string;
  items: MenuItem[];
}

function ChoiceRow({ icon, title, items }: ChoiceRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconCircle icon={icon} tone="accent" />}
        title={title}
        caption={items.find(({ isSelected }) => isSelected)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const [selectedTheme, setTheme] = usePreference('theme');
  const items = THEME_PREFERENCES.map((theme) => ({
    label: t(`settings.themes.${theme}`),
    icon: THEME_ICONS[theme],
    isSelected: theme === selectedTheme,
    onSelect: () => setTheme(theme),
  }));
  return <ChoiceRow icon={SunMoonIcon} title={t('settings.theme')} items={items} />;
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [selectedLanguage, setLanguage] = usePreference('language');
  const items = LANGUAGE_PREFERENCES.map((language) => ({
    label: t(`settings.languages.${language}`),
    icon: language === 'system' ? SmartphoneIcon : LanguagesIcon,
    isSelected: language === selectedLanguage,
    onSelect: () => setLanguage(language),
  }));
  return <ChoiceRow icon={LanguagesIcon} title={t('settings.language')} items={items} />;
}
