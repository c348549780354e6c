import { formatPhoneNumber, type AccountStore } from '@phone-shop/domain';
import { router } from 'expo-router';
import PencilIcon from 'lucide-react-native/icons/pencil';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentStore, useSyncState } from '../../data';
import { NotFoundState } from '../../feedback';
import { OfflineReason } from '../../forms';
import {
  Badge,
  Button,
  DetailRow,
  IconCircle,
  IdentityHeader,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../ui';
import { AccessSummary } from '../employees/access-summary';
import { LinkRow } from '../settings/link-row';
import { LeaveStoreButton } from './leave-store-button';
import { useRouteStore, useSelectStore } from './store-selection';

function StaffSection({ store }: { store: AccountStore }): ReactNode {
  const membership = useSyncState((state) => state.memberships[store.id]);
  return (
    <>
      {membership && <AccessSummary access={membership} />}
      <OfflineReason />
      <LeaveStoreButton store={store} />
    </>
  );
}

function StoreDetails({ store }: { store: AccountStore }): ReactNode {
  const { t } = useTranslation();
  const isCurrent = useCurrentStore().id === store.id;
  const selectStore = useSelectStore();

  function switchStore(): void {
    selectStore(store.id);
    router.dismissTo('/');
  }

  return (
    <ScrollBody
      footer={!isCurrent && <Button label={t('stores.switchTo')} onPress={switchStore} />}
    >
      <IdentityHeader
        image={<IconCircle icon={StoreIcon} tone="accent" size={72} />}
        title={store.name}
      >
        {isCurrent && <Badge label={t('stores.current')} tone="success" />}
      </IdentityHeader>
      <RowGroup>
        <DetailRow label={t('stores.city')} value={store.city} />
        <DetailRow label={t('stores.phone')} value={formatPhoneNumber(store.phone)} />
        <DetailRow label={t('stores.taxNumber')} value={store.taxNumber ?? t('common.notSet')} />
        <DetailRow label={t('stores.yourRole')} value={t(`employees.roles.${store.role}`)} />
      </RowGroup>
      {store.role === 'owner' ? (
        <RowGroup>
          <LinkRow
            icon={PencilIcon}
            title={t('stores.editTitle')}
            href={`/stores/${store.id}/edit`}
          />
        </RowGroup>
      ) : (
        <StaffSection store={store} />
      )}
    </ScrollBody>
  );
}

export function StoreScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useRouteStore();
  return (
    <Screen title={t('stores.detailTitle')}>
      {store ? (
        <StoreDetails store={store} />
      ) : (
        <ScrollBody>
          <NotFoundState />
        </ScrollBody>
      )}
    </Screen>
  );
}
