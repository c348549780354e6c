import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../../data';
import { PagedList } from '../../../feedback';
import { NoResultsState, PageSheet, SearchField, Toolbar } from '../../../ui';
import { EmptySectionState, SectionRow } from '../report/section-row';

interface RemainingSheetProps {
  countId: string;
  onClose: () => void;
}

export function RemainingSheet({ countId, onClose }: RemainingSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const pages = useLocalPages('counts.listRows', { countId, section: 'not_counted', search });

  return (
    <PageSheet title={t('counts.remainingTitle')} onClose={onClose}>
      <Toolbar>
        <SearchField
          placeholder={t('counts.searchRemaining')}
          value={search}
          onChangeText={setSearch}
        />
      </Toolbar>
      <PagedList
        pages={pages}
        renderRow={(row) => <SectionRow row={row} section="not_counted" />}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearch('')} />
          ) : (
            <EmptySectionState section="not_counted" />
          )
        }
      />
    </PageSheet>
  );
}
