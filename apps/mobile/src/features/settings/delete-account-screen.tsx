import type { StoreDeletionOutcome } from '@phone-shop/domain';
import { router } from 'expo-router';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import UserXIcon from 'lucide-react-native/icons/user-x';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useCurrentStore, useIsOffline, useServerQuery } from '../../data';
import { QueryBoundary } from '../../feedback';
import { OfflineReason } from '../../forms';
import {
  Button,
  FieldMessage,
  IconCircle,
  ListRow,
  ListSkeleton,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../ui';
import { useSelectStore } from '../stores/store-selection';
import { useDeleteAccount } from './use-delete-account';

const OUTCOME_APPEARANCES = {
  kept: { icon: LogOutIcon, tone: 'neutral' },
  deleted: { icon: Trash2Icon, tone: 'danger' },
  blocked: { icon: UsersIcon, tone: 'caution' },
} as const;

function StoreOutcomeRow({ storeId, storeName, outcome }: StoreDeletionOutcome): ReactNode {
  const { t } = useTranslation();
  const selectStore = useSelectStore();
  const isBlocked = outcome === 'blocked';

  function openEmployees(): void {
    selectStore(storeId);
    router.navigate('/employees');
  }

  return (
    <ListRow
      leading={<IconCircle {...OUTCOME_APPEARANCES[outcome]} />}
      title={storeName}
      subtitle={t(`settings.deletion.outcomes.${outcome}`)}
      hasChevron={isBlocked}
      onPress={isBlocked ? openEmployees : undefined}
    />
  );
}

/** Export reads the selected store, so this selects one that the deletion would remove. */
function ExportButton({ deletedStores }: { deletedStores: StoreDeletionOutcome[] }): ReactNode {
  const { t } = useTranslation();
  const currentStoreId = useCurrentStore().id;
  const selectStore = useSelectStore();
  const store = deletedStores.find(({ storeId }) => storeId === currentStoreId) ?? deletedStores[0];

  function openExport(storeId: string): void {
    selectStore(storeId);
    router.navigate('/export');
  }

  if (!store) {
    return null;
  }
  return (
    <Button
      variant="plain"
      label={t('settings.deletion.exportFirst')}
      onPress={() => openExport(store.storeId)}
    />
  );
}

function DeletionSummary({ stores }: { stores: StoreDeletionOutcome[] }): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const isOffline = useIsOffline();
  const deleteAccount = useDeleteAccount();
  const deletedStores = stores.filter(({ outcome }) => outcome === 'deleted');
  const isBlocked = stores.some(({ outcome }) => outcome === 'blocked');

  const footer = (
    <>
      {isBlocked ? (
        <FieldMessage color="caution" message={t('settings.deletion.blockedReason')} />
      ) : (
        <OfflineReason />
      )}
      <Button
        variant="danger"
        label={t('settings.deletion.submit')}
        isDisabled={isBlocked || isOffline}
        onPress={() => deleteAccount(deletedStores)}
      />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <Notice tone="danger" message={t('settings.deletion.warning')} />
      <Section title={t('settings.deletion.accountTitle')}>
        <RowGroup>
          <ListRow
            leading={<IconCircle icon={UserXIcon} />}
            title={t('settings.deletion.identity')}
            subtitle={t('settings.deletion.identityDetail', { email })}
          />
          <ListRow
            leading={<IconCircle icon={SmartphoneIcon} />}
            title={t('settings.deletion.phones')}
            subtitle={t('settings.deletion.phonesDetail')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.deletion.storesTitle')}>
        <RowGroup>
          {stores.map((store) => (
            <StoreOutcomeRow key={store.storeId} {...store} />
          ))}
        </RowGroup>
      </Section>
      <ExportButton deletedStores={deletedStores} />
    </ScrollBody>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery('account.previewDeletion', (api) =>
    api.account.previewDeletion.query(),
  );
  return (
    <Screen title={t('settings.deletion.title')}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {(stores) => <DeletionSummary stores={stores} />}
      </QueryBoundary>
    </Screen>
  );
}
