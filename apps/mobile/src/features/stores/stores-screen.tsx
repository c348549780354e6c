import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useCurrentStore, useRefresh } from '../../data';
import { joinDetails } from '../../i18n';
import { Button, RowGroup, Screen, ScrollBody } from '../../ui';
import { InvitationNotice } from '../employees/invitation-notice';
import { LinkRow } from '../settings/link-row';

export function StoresScreen(): ReactNode {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const currentStoreId = useCurrentStore().id;
  const refresh = useRefresh();
  return (
    <Screen title={t('stores.title')}>
      <ScrollBody
        onRefresh={refresh}
        footer={
          <Button
            icon={PlusIcon}
            label={t('stores.add')}
            onPress={() => router.navigate('/stores/new')}
          />
        }
      >
        <InvitationNotice />
        <RowGroup>
          {stores.map(({ id, name, city, role }) => (
            <LinkRow
              key={id}
              icon={StoreIcon}
              tone={id === currentStoreId ? 'accent' : 'neutral'}
              title={name}
              subtitle={joinDetails(
                city,
                t(`employees.roles.${role}`),
                id === currentStoreId && t('stores.current'),
              )}
              href={`/stores/${id}`}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
