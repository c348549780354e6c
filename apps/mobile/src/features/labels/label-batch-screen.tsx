import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, useLocalQuery } from '../../data';
import { QueryBoundary, SearchList, useRunAction } from '../../feedback';
import {
  Button,
  Column,
  Footer,
  ListSkeleton,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
} from '../../ui';
import { EmptyStockState } from '../devices/devices-screen';
import { LabelSizeRow, PrinterRow } from '../printers/printer-setting-rows';
import { PrintButton } from './print-button';
import { SelectableDeviceRow } from './selectable-device-row';
import { useLabelBatch, type LabelBatch } from './use-label-batch';

function BatchActions({ batch }: { batch: LabelBatch }): ReactNode {
  const { t } = useTranslation();
  const count = batch.selectedIds.size;
  if (!batch.progress) {
    return (
      <PrintButton
        label={count === 0 ? t('labels.selectDevices') : t('labels.printCount', { count })}
        isDisabled={count === 0}
        failure={batch.failure}
        onPrint={batch.printSelection}
      />
    );
  }

  const { sentCount, totalCount } = batch.progress;
  return (
    <Column gap="md">
      <Row canWrap justify="space-between">
        <Text variant="bodyStrong">{t('labels.sending')}</Text>
        <Text color="textMuted" isTabular>
          {t('labels.progress', { sentCount, totalCount })}
        </Text>
      </Row>
      <ProgressBar label={t('labels.sending')} fraction={sentCount / Math.max(1, totalCount)} />
      <Button variant="secondary" label={t('labels.stop')} onPress={batch.cancelJob} />
    </Column>
  );
}

function SelectionHeader({ batch, search }: { batch: LabelBatch; search: string }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const count = batch.selectedIds.size;
  const action =
    count === 0
      ? { label: t('labels.selectAll'), onPress: () => runAction(() => batch.selectAll(search)) }
      : { label: t('labels.clearSelection'), onPress: batch.clearSelection };
  return (
    <SectionHeader
      title={count === 0 ? t('devices.filters.in_stock') : t('labels.selected', { count })}
      action={batch.progress ? undefined : action}
    />
  );
}

function DeviceSelection(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const pages = useLocalPages('devices.list', { status: 'in_stock', search });
  const batch = useLabelBatch();

  return (
    <>
      <SearchList
        placeholder={t('devices.searchPlaceholder')}
        search={search}
        onSearchChange={setSearch}
        pages={pages}
        header={
          !search && (
            <RowGroup>
              <PrinterRow />
              <LabelSizeRow />
            </RowGroup>
          )
        }
        renderSectionHeader={() => <SelectionHeader batch={batch} search={search} />}
        renderRow={(device) => (
          <SelectableDeviceRow
            device={device}
            isSelected={batch.selectedIds.has(device.id)}
            isDisabled={batch.progress !== null}
            onToggle={batch.toggleDevice}
          />
        )}
        emptyState={<EmptyStockState />}
      />
      <Footer>
        <BatchActions batch={batch} />
      </Footer>
    </>
  );
}

export function LabelBatchScreen(): ReactNode {
  const { t } = useTranslation();
  const countQuery = useLocalQuery('devices.count', {});
  return (
    <Screen title={t('labels.batchTitle')}>
      <QueryBoundary query={countQuery} skeleton={<ListSkeleton />}>
        {({ inStockCount }) =>
          inStockCount > 0 ? (
            <DeviceSelection />
          ) : (
            <ScrollBody>
              <EmptyStockState />
            </ScrollBody>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
