import { router } from 'expo-router';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { Notice } from '../../ui';

/** Links to the newest pending invitation. Renders nothing without one. */
export function InvitationNotice(): ReactNode {
  const { t } = useTranslation();
  const [invitation] = useAccount().invitations;
  if (!invitation) {
    return null;
  }
  return (
    <Notice
      icon={MailIcon}
      message={t('employees.invitationNotice', { storeName: invitation.storeName })}
      onPress={() => router.navigate('/invitations')}
    />
  );
}
