import { IMPORT_KINDS, type ImportPreview, type ImportSettings } from '@phone-shop/domain';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import PackageIcon from 'lucide-react-native/icons/package';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, IconCircle, ListRow, MenuSheet, Notice, RowGroup, Text } from '../../../ui';
import { listColumns } from './list-columns';

const KIND_ICONS = { devices: SmartphoneIcon, accessories: PackageIcon };

export interface FileCardProps {
  fileName: string;
  preview: ImportPreview;
  onChangeFile: () => void;
  /** The server detects each omitted setting again. */
  onChangeSettings: (settings: Partial<ImportSettings>) => void;
  onOpenColumns: () => void;
}

export function FileCard({
  fileName,
  preview,
  onChangeFile,
  onChangeSettings,
  onOpenColumns,
}: FileCardProps): ReactNode {
  const { t } = useTranslation();
  const [openMenu, setOpenMenu] = useState<'sheet' | 'kind' | null>(null);
  const { settings, sheetNames } = preview;
  const columns = listColumns(preview.columns, settings.columnFields);
  const ignoredTitles = columns.filter(({ field }) => !field).map(({ title }) => title);
  const matchedCount = columns.length - ignoredTitles.length;

  const menuItems = {
    sheet: sheetNames.map((label, sheetIndex) => ({
      label,
      icon: FileSpreadsheetIcon,
      isSelected: sheetIndex === settings.sheetIndex,
      onSelect: () => onChangeSettings({ sheetIndex }),
    })),
    kind: IMPORT_KINDS.map((kind) => ({
      label: t(`imports.kinds.${kind}`),
      icon: KIND_ICONS[kind],
      isSelected: kind === settings.kind,
      onSelect: () => onChangeSettings({ sheetIndex: settings.sheetIndex, kind }),
    })),
  };
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={FileSpreadsheetIcon} tone="success" />}
          title={fileName}
          trailing={
            <Text variant="bodyMedium" color="accent">
              {t('common.change')}
            </Text>
          }
          onPress={onChangeFile}
        />
        {sheetNames.length > 1 && (
          <DetailRow
            label={t('imports.sheet')}
            value={sheetNames[settings.sheetIndex]}
            hasChevron
            onPress={() => setOpenMenu('sheet')}
          />
        )}
        <DetailRow
          label={t('imports.kind')}
          value={t(`imports.kinds.${settings.kind}`)}
          hasChevron
          onPress={() => setOpenMenu('kind')}
        />
        <DetailRow
          label={t('imports.columns')}
          value={t('imports.matchedColumns', { matchedCount, columnCount: columns.length })}
          hasChevron
          onPress={onOpenColumns}
        />
      </RowGroup>
      {matchedCount > 0 && ignoredTitles.length > 0 && (
        <Notice
          tone="caution"
          message={t('imports.ignoredColumns', { titles: ignoredTitles.join(', ') })}
          onPress={onOpenColumns}
        />
      )}
      {openMenu && (
        <MenuSheet
          title={t(`imports.${openMenu}`)}
          items={menuItems[openMenu]}
          onClose={() => setOpenMenu(null)}
        />
      )}
    </>
  );
}
