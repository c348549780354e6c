import { DEVICE_TYPES, type DeviceType, type ModelChoice } from '@phone-shop/domain';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { joinDetails } from '../../i18n';
import {
  CardList,
  ChipGroup,
  Column,
  DeviceIllustration,
  ListRow,
  ListSkeleton,
  PageSheet,
  SearchField,
  SectionHeader,
  spacing,
  Toolbar,
} from '../../ui';
import { listModelOptions, type ModelOption } from './model-options';

interface ModelPickerProps {
  onSelect: (model: ModelChoice) => void;
  onClose: () => void;
}

export function ModelPicker({ onSelect, onClose }: ModelPickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [type, setType] = useState<DeviceType>('phone');
  const modelText = useDeferredValue(search).trim();
  const { data: recentModels, isPending } = useLocalQuery('suggestions.recentModels', {});
  const matches = useMemo(
    () => (isPending ? [] : listModelOptions(modelText, recentModels ?? [])),
    [isPending, modelText, recentModels],
  );
  const typedOption: ModelOption = {
    id: 'typed',
    section: 'typed',
    model: { catalogModelId: null, type, brand: null, modelText },
  };

  function renderSectionHeader(section: string): ReactNode {
    if (section === 'recent' || section === 'catalog') {
      return <SectionHeader title={t(`catalog.sections.${section}`)} />;
    }
    return (
      <Column style={{ paddingBottom: spacing.md }}>
        <SectionHeader title={t('catalog.sections.typed')} />
        <ChipGroup
          label={t('catalog.deviceType')}
          options={DEVICE_TYPES.map((value) => ({ value, label: t(`devices.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </Column>
    );
  }

  function renderRow({ section, model }: ModelOption): ReactNode {
    return (
      <ListRow
        leading={<DeviceIllustration type={model.type} colour={null} />}
        title={section === 'typed' ? t('catalog.useTypedModel', { modelText }) : model.modelText}
        subtitle={joinDetails(model.brand, t(`devices.types.${model.type}`))}
        onPress={() => {
          onSelect(model);
          onClose();
        }}
      />
    );
  }

  return (
    <PageSheet title={t('catalog.model')} onClose={onClose}>
      <Toolbar>
        <SearchField
          placeholder={t('catalog.searchPlaceholder')}
          value={search}
          onChangeText={setSearch}
          autoFocus
        />
      </Toolbar>
      <CardList
        // A new search starts at the top of the list.
        key={modelText}
        items={modelText === '' ? matches : [...matches, typedOption]}
        getSectionKey={(option) => option.section}
        renderSectionHeader={renderSectionHeader}
        renderRow={renderRow}
        emptyState={<ListSkeleton />}
      />
    </PageSheet>
  );
}
