import {
  assignColumnField,
  IMPORT_FIELDS,
  type ColumnFields,
  type ImportField,
  type ImportPreview,
} from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  ListRow,
  PageSheet,
  RowGroup,
  ScrollBody,
  Section,
  Text,
} from '../../../ui';
import { listColumns, type MappedColumn } from './list-columns';

interface ColumnsSheetProps {
  preview: ImportPreview;
  /** Receives the preview's own array if nothing has changed. */
  onClose: (columnFields: ColumnFields) => void;
}

export function ColumnsSheet({ preview, onClose }: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [columnFields, setColumnFields] = useState(preview.settings.columnFields);
  const [editedColumn, setEditedColumn] = useState<MappedColumn | null>(null);

  function getFieldLabel(field: ImportField | null): string {
    return t(field ? `imports.fields.${field}` : 'imports.ignoreColumn');
  }

  function assignField(columnIndex: number, field: ImportField | null): void {
    setColumnFields(assignColumnField(columnFields, columnIndex, field));
    setEditedColumn(null);
  }

  function renderFieldOptions({ title, sampleText, columnIndex, field }: MappedColumn): ReactNode {
    const fields = [...IMPORT_FIELDS[preview.settings.kind], null];
    const cancelButton = (
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => setEditedColumn(null)}
      />
    );
    return (
      <ScrollBody key={columnIndex} footer={cancelButton}>
        <RowGroup>
          <ListRow title={title} subtitle={sampleText} />
        </RowGroup>
        <Section title={t('imports.fieldQuestion')}>
          <ChipGroup
            label={t('imports.fieldQuestion')}
            options={fields.map((value) => ({ value, label: getFieldLabel(value) }))}
            value={field}
            onChange={(value) => assignField(columnIndex, value)}
          />
        </Section>
      </ScrollBody>
    );
  }

  function renderColumns(): ReactNode {
    const doneButton = <Button label={t('common.done')} onPress={() => onClose(columnFields)} />;
    return (
      <ScrollBody footer={doneButton}>
        <Text color="textMuted">{t('imports.columnsHint')}</Text>
        <RowGroup>
          {listColumns(preview.columns, columnFields).map((column) => (
            <ListRow
              key={column.columnIndex}
              title={column.title}
              subtitle={column.sampleText}
              value={getFieldLabel(column.field)}
              valueColor={column.field ? 'accent' : 'textMuted'}
              hasChevron
              onPress={() => setEditedColumn(column)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    );
  }

  return (
    <PageSheet title={t('imports.matchColumns')} onClose={() => onClose(columnFields)}>
      {editedColumn ? renderFieldOptions(editedColumn) : renderColumns()}
    </PageSheet>
  );
}
