import { router } from 'expo-router';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { EmptyState, Screen, ScrollBody } from '../../ui';
import { InvitationAcceptance } from './invitation-acceptance';

function openHome(): void {
  router.dismissTo('/');
}

export function InvitationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const emptyState = (
    <ScrollBody>
      <EmptyState
        icon={MailIcon}
        title={t('employees.noInvitationsTitle')}
        message={t('employees.noInvitationsMessage', { email })}
        action={{ label: t('common.goHome'), variant: 'secondary', onPress: openHome }}
      />
    </ScrollBody>
  );
  return (
    <Screen title={t('employees.invitationTitle')}>
      <InvitationAcceptance fallback={emptyState} onJoined={openHome} />
    </Screen>
  );
}
