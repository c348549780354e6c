import type { AccountInvitation } from '@phone-shop/domain';
import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnection, useIsOffline, useRefresh } from '../../data';
import { useRunAction } from '../../feedback';
import { OfflineReason } from '../../forms';
import { joinDetails } from '../../i18n';
import {
  Badge,
  Button,
  ChipGroup,
  Column,
  IconCircle,
  IdentityHeader,
  ScrollBody,
  spacing,
} from '../../ui';
import { NamePromptField, useNamePrompt } from '../settings/name-prompt';
import { useSelectStore } from '../stores/store-selection';
import { AccessSummary } from './access-summary';

interface AnswerButtonsProps {
  invitation: AccountInvitation;
  onAccept: (invitation: AccountInvitation) => Promise<void>;
}

function AnswerButtons({ invitation, onAccept }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const { membershipId, storeName } = invitation;

  function acceptInvitation(): Promise<void> {
    return runAction(() => onAccept(invitation), {
      successMessage: t('employees.accepted', { storeName }),
    });
  }

  function declineInvitation(): Promise<void> {
    return runAction(() => api.memberships.decline.mutate({ membershipId }), {
      confirmation: {
        title: t('employees.declineTitle'),
        message: t('employees.declineMessage'),
        confirmLabel: t('employees.decline'),
        isDestructive: true,
      },
    });
  }

  return (
    <>
      <OfflineReason />
      <Button label={t('employees.accept')} isDisabled={isOffline} onPress={acceptInvitation} />
      <Button
        variant="plain"
        label={t('employees.decline')}
        isDisabled={isOffline}
        onPress={declineInvitation}
      />
    </>
  );
}

interface InvitationAcceptanceProps {
  /** Shown while the user has no pending invitation. */
  fallback: ReactNode;
  onJoined?: () => void;
  children?: ReactNode;
}

export function InvitationAcceptance({
  fallback,
  onJoined,
  children,
}: InvitationAcceptanceProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const { invitations } = useAccount();
  const refresh = useRefresh();
  const selectStore = useSelectStore();
  const namePrompt = useNamePrompt();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Stays on screen after the account drops it, until its store has been downloaded.
  const [acceptedInvitation, setAcceptedInvitation] = useState<AccountInvitation | null>(null);

  async function joinStore(chosenInvitation: AccountInvitation): Promise<void> {
    setAcceptedInvitation(chosenInvitation);
    try {
      await namePrompt.saveName();
      const { storeId } = await api.memberships.accept.mutate({
        membershipId: chosenInvitation.membershipId,
      });
      await refresh();
      onJoined?.();
      selectStore(storeId);
    } catch (error) {
      setAcceptedInvitation(null);
      throw error;
    }
  }

  const selectedInvitation = invitations.find(({ membershipId }) => membershipId === selectedId);
  const invitation = acceptedInvitation ?? selectedInvitation ?? invitations[0];
  if (!invitation) {
    return fallback;
  }
  return (
    <ScrollBody footer={<AnswerButtons invitation={invitation} onAccept={joinStore} />}>
      {invitations.length > 1 && (
        <ChipGroup
          label={t('stores.title')}
          options={invitations.map(({ membershipId, storeName }) => ({
            value: membershipId,
            label: storeName,
          }))}
          value={invitation.membershipId}
          onChange={setSelectedId}
        />
      )}
      <Column style={{ paddingTop: spacing.xl }}>
        <IdentityHeader
          image={<IconCircle icon={MailOpenIcon} tone="accent" size={72} />}
          title={invitation.storeName}
          subtitle={t('employees.invitationMessage', { inviterName: invitation.inviterName })}
        >
          <Badge
            tone="accent"
            label={joinDetails(invitation.storeCity, t(`employees.roles.${invitation.role}`))}
          />
        </IdentityHeader>
      </Column>
      <NamePromptField prompt={namePrompt} />
      <AccessSummary access={invitation} />
      {children}
    </ScrollBody>
  );
}
