import { router } from 'expo-router';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../data';
import { CardList, EmptyState, ListSkeleton, Screen, Text } from '../../ui';
import { UnsavedMutationCard } from './unsaved-mutation-card';
import { useUnsavedMutations } from './use-unsaved-mutations';

export function NeedsAttentionScreen(): ReactNode {
  const { t } = useTranslation();
  const mutations = useUnsavedMutations();
  const refresh = useRefresh();
  const emptyState = (
    <EmptyState
      icon={CircleCheckIcon}
      tone="success"
      title={t('sync.attentionEmptyTitle')}
      message={t('sync.attentionEmptyMessage')}
      action={{ label: t('common.done'), variant: 'secondary', onPress: () => router.back() }}
    />
  );
  return (
    <Screen title={t('sync.attentionTitle')}>
      <CardList
        items={mutations ?? []}
        header={
          Boolean(mutations?.length) && (
            <Text color="textMuted">{t('sync.attentionIntroduction')}</Text>
          )
        }
        getSectionKey={(mutation) => mutation.id}
        renderRow={(mutation) => <UnsavedMutationCard mutation={mutation} />}
        emptyState={mutations ? emptyState : <ListSkeleton rowCount={2} />}
        onRefresh={refresh}
      />
    </Screen>
  );
}
