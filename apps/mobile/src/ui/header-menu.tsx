import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';
import { MenuSheet, type MenuItem } from './menu-sheet';
import { HeaderAction } from './screen';

/**
 * The header's "more actions" button, with its sheet. Render it as a child of `Screen`, not as its
 * `headerAction`: inside the iOS navigation bar, the sheet has no parent view controller.
 */
export function HeaderMenu({ title, items }: { title: string; items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderAction>
        <IconButton
          icon={EllipsisIcon}
          variant="plain"
          label={t('common.moreActions')}
          onPress={() => setIsOpen(true)}
        />
      </HeaderAction>
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
