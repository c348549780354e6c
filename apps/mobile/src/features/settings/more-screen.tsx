import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useHasPermission } from '../../data';
import { Avatar, Button, IconCircle, ListRow, RowGroup, ScrollBody, TabScreen } from '../../ui';
import { useSignOut } from '../auth/use-sign-out';
import { SyncBanner } from '../sync/sync-banner';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isOwner = useHasPermission('owner');
  const signOut = useSignOut();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <ScrollBody>
        <SyncBanner />
        <RowGroup>
          <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
          {isOwner && (
            <ListRow
              leading={<IconCircle icon={HistoryIcon} tone="accent" />}
              title={t('audit.title')}
              hasChevron
              onPress={() => router.navigate('/audit-log')}
            />
          )}
        </RowGroup>
        <Button variant="secondary" label={t('auth.signOut')} onPress={signOut} />
      </ScrollBody>
    </TabScreen>
  );
}
