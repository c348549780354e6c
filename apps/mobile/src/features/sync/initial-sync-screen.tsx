import type { AccountStore } from '@phone-shop/domain';
import CloudDownloadIcon from 'lucide-react-native/icons/cloud-download';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh, useSyncState } from '../../data';
import { usePreference } from '../../state/app-stores';
import {
  Button,
  Column,
  EmptyState,
  HeaderlessScreen,
  ProgressBar,
  ScrollBody,
  spacing,
} from '../../ui';
import { useSignOut } from '../auth/use-sign-out';

const MIN_PROGRESS = 0.05;

function FailedSync(): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const signOut = useSignOut();
  const [, selectStore] = usePreference('selectedStoreId');
  const loadedStore = useSyncState(({ account, memberships }) =>
    account?.stores.find(({ id }) => memberships[id]),
  );
  return (
    <>
      <EmptyState
        icon={CloudOffIcon}
        tone="neutral"
        title={t('sync.initialFailedTitle')}
        message={t('sync.initialFailedMessage')}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
      {loadedStore && (
        <Button
          variant="secondary"
          label={t('sync.openStore', { name: loadedStore.name })}
          onPress={() => selectStore(loadedStore.id)}
        />
      )}
      <Button variant="plain" label={t('auth.signOut')} onPress={signOut} />
    </>
  );
}

export function InitialSyncScreen({ store }: { store?: AccountStore }): ReactNode {
  const { t } = useTranslation();
  const hasFailed = useSyncState(
    ({ connectionStatus }) => connectionStatus === 'offline' || connectionStatus === 'failing',
  );
  const progress = useSyncState(({ loadProgress }) => store && loadProgress[store.id]);
  return (
    <HeaderlessScreen>
      <ScrollBody>
        {hasFailed ? (
          <FailedSync />
        ) : (
          <Column isFlexible justify="center">
            <Column style={{ paddingHorizontal: spacing.xl }}>
              <EmptyState
                icon={CloudDownloadIcon}
                title={t('sync.initialTitle')}
                message={t('sync.initialMessage')}
              />
              <ProgressBar
                label={t('sync.initialTitle')}
                fraction={Math.max(MIN_PROGRESS, progress ?? 0)}
              />
            </Column>
          </Column>
        )}
      </ScrollBody>
    </HeaderlessScreen>
  );
}
