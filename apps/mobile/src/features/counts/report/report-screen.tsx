import { ACTIVE_COUNT_STATUSES, type CountSummary, type ReportSection } from '@phone-shop/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, useLocalQuery } from '../../../data';
import { PagedList, QueryBoundary } from '../../../feedback';
import { Footer, Screen } from '../../../ui';
import { openDevice } from '../../devices/device-row';
import { CancelledState } from '../cancelled-state';
import { getSectionSize } from '../count-progress';
import { ExportButton } from './export-button';
import { MissingDeviceRow } from './missing-device-row';
import { ReportSummary } from './report-summary';
import { ReportTabs } from './report-tabs';
import { EmptySectionState, SectionRow } from './section-row';

const DIFFERENCE_SECTIONS: ReportSection[] = ['not_counted', 'sold_found', 'unknown'];

function getInitialSection(count: CountSummary): ReportSection {
  return DIFFERENCE_SECTIONS.find((section) => getSectionSize(count, section) > 0) ?? 'counted';
}

interface SectionListProps {
  count: CountSummary;
  section: ReportSection;
  onSectionChange: (section: ReportSection) => void;
}

function SectionList({ count, section, onSectionChange }: SectionListProps): ReactNode {
  const pages = useLocalPages('counts.listRows', { countId: count.id, section });
  return (
    <PagedList
      pages={pages}
      header={
        <>
          <ReportSummary count={count} />
          <ReportTabs count={count} value={section} onChange={onSectionChange} />
        </>
      }
      renderRow={(row) =>
        section === 'not_counted' ? (
          <MissingDeviceRow row={row} />
        ) : (
          <SectionRow row={row} section={section} onOpenDevice={openDevice} />
        )
      }
      emptyState={<EmptySectionState section={section} />}
    />
  );
}

function FinishedReport({ count }: { count: CountSummary }): ReactNode {
  const [section, setSection] = useState(getInitialSection(count));
  return (
    <>
      {/* The key keeps the previous section's rows from showing while the next one loads. */}
      <SectionList key={section} count={count} section={section} onSectionChange={setSection} />
      <Footer>
        <ExportButton countId={count.id} />
      </Footer>
    </>
  );
}

function ReportContent({ count }: { count: CountSummary }): ReactNode {
  // A count becomes active again if the server rejects this phone's finish.
  if (ACTIVE_COUNT_STATUSES.includes(count.status)) {
    return <Redirect href={`/counts/${count.id}`} />;
  }
  return count.status === 'cancelled' ? <CancelledState /> : <FinishedReport count={count} />;
}

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { countId } = useLocalSearchParams<{ countId: string }>();
  const query = useLocalQuery('counts.get', { countId });
  return (
    <Screen title={t('counts.reportTitle')}>
      <QueryBoundary query={query}>{(count) => <ReportContent count={count} />}</QueryBoundary>
    </Screen>
  );
}
