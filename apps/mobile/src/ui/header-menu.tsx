import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';
import { MenuSheet, type MenuItem } from './menu-sheet';

/** The "more actions" button of a detail screen's header, with its sheet. */
export function HeaderMenu({ title, items }: { title: string; items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        variant="plain"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
