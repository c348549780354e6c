import BellIcon from 'lucide-react-native/icons/bell';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import HistoryIcon from 'lucide-react-native/icons/history';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MonitorSmartphoneIcon from 'lucide-react-native/icons/monitor-smartphone';
import PrinterIcon from 'lucide-react-native/icons/printer';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import StoreIcon from 'lucide-react-native/icons/store';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UserXIcon from 'lucide-react-native/icons/user-x';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore, useHasPermission } from '../../data';
import { useRunAction } from '../../feedback';
import { useFormat } from '../../i18n';
import { IconCircle, ListRow, RowGroup, Section } from '../../ui';
import { useSignOut } from '../auth/use-sign-out';
import { useUnsavedMutations } from '../sync/use-unsaved-mutations';
import { LinkRow } from './link-row';
import { LanguageRow, ThemeRow } from './preference-rows';
import { useSyncSummary } from './use-sync-summary';

export function StoreGroup(): ReactNode {
  const { t } = useTranslation();
  const store = useCurrentStore();
  const isOwner = useHasPermission('owner');
  return (
    <Section title={t('settings.storeGroup')}>
      <RowGroup>
        <LinkRow icon={StoreIcon} title={t('stores.title')} subtitle={store.name} href="/stores" />
        {isOwner && <LinkRow icon={UsersIcon} title={t('employees.title')} href="/employees" />}
        <LinkRow icon={BellIcon} title={t('settings.notifications')} href="/notifications" />
        <LinkRow icon={PrinterIcon} title={t('settings.printers')} href="/printers" />
        {isOwner && <LinkRow icon={HistoryIcon} title={t('audit.title')} href="/audit-log" />}
      </RowGroup>
    </Section>
  );
}

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const isOwner = useHasPermission('owner');
  const { icon, tone, title } = useSyncSummary();
  const unsavedCount = useUnsavedMutations()?.length ?? 0;
  return (
    <Section title={t('settings.dataGroup')}>
      <RowGroup>
        <LinkRow
          icon={icon}
          tone={tone}
          title={t('settings.syncStatus')}
          caption={title}
          href="/sync-status"
        />
        <LinkRow
          icon={TriangleAlertIcon}
          tone={unsavedCount > 0 ? 'danger' : 'accent'}
          title={t('sync.attentionTitle')}
          caption={unsavedCount > 0 ? formatCount(unsavedCount) : null}
          href="/needs-attention"
        />
        {isOwner && <LinkRow icon={FileDownIcon} title={t('settings.import')} href="/import" />}
        <LinkRow icon={FileUpIcon} title={t('settings.export')} href="/export" />
      </RowGroup>
    </Section>
  );
}

export function AppGroup(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.appGroup')}>
      <RowGroup>
        <ThemeRow />
        <LanguageRow />
        <LinkRow icon={ShieldCheckIcon} title={t('settings.permissions')} href="/permissions" />
      </RowGroup>
    </Section>
  );
}

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const runAction = useRunAction();
  const signOut = useSignOut();

  function signOutOtherPhones(): Promise<void> {
    return runAction(() => api.auth.signOutOtherSessions.mutate(), {
      confirmation: {
        title: t('settings.signOutOthersTitle'),
        message: t('settings.signOutOthersMessage'),
        confirmLabel: t('auth.signOut'),
        isDestructive: true,
      },
      successMessage: t('settings.signedOutOthers'),
    });
  }

  return (
    <Section title={t('settings.accountGroup')}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={LogOutIcon} />}
          title={t('auth.signOut')}
          onPress={() => void signOut()}
        />
        <ListRow
          leading={<IconCircle icon={MonitorSmartphoneIcon} />}
          title={t('settings.signOutOthers')}
          onPress={() => void signOutOtherPhones()}
        />
        <LinkRow
          icon={UserXIcon}
          tone="danger"
          title={t('settings.deletion.title')}
          href="/delete-account"
        />
      </RowGroup>
    </Section>
  );
}
