import { router } from 'expo-router';
import GlobeIcon from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useRefresh } from '../../data';
import {
  Avatar,
  Badge,
  Card,
  Column,
  IconCircle,
  ListRow,
  Row,
  RowGroup,
  ScrollBody,
  TabScreen,
  Text,
} from '../../ui';
import { InvitationNotice } from '../employees/invitation-notice';
import { SyncBanner } from '../sync/sync-banner';
import { AccountGroup, AppGroup, DataGroup, StoreGroup } from './more-groups';
import { ShortcutGrid } from './shortcut-grid';

function ShowcaseCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible aria-disabled>
      <Row gap="md">
        <IconCircle icon={GlobeIcon} />
        <Column isFlexible gap="xs">
          <Row gap="sm" canWrap>
            <Text variant="bodyStrong" color="textMuted">
              {t('settings.showcase')}
            </Text>
            <Badge label={t('settings.comingSoon')} />
          </Row>
          <Text variant="caption" color="textMuted">
            {t('settings.showcaseMessage')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const refresh = useRefresh();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <ScrollBody onRefresh={refresh}>
        <SyncBanner />
        <InvitationNotice />
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={user.email}
            accessibilityHint={t('settings.profile')}
            hasChevron
            onPress={() => router.navigate('/profile')}
          />
        </RowGroup>
        <ShortcutGrid />
        <StoreGroup />
        <ShowcaseCard />
        <DataGroup />
        <AppGroup />
        <AccountGroup />
      </ScrollBody>
    </TabScreen>
  );
}
