import type { Accessory } from '@phone-shop/domain';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import ScanBarcodeIcon from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore, useLocalPages } from '../../data';
import { PagedList, useRunAction } from '../../feedback';
import { EmptyState, NoResultsState, SearchField, Toolbar, type ButtonProps } from '../../ui';
import type { NewAccessoryParams } from './accessory-routes';
import { AccessoryListRow } from './accessory-row';
import { ProductScanButton } from './product-scan-button';

interface AccessorySearchProps {
  /** Called for a tapped row, and for a scanned barcode that the store knows. */
  onSelect: (accessory: Accessory) => void;
  /** Offers to create the accessory when nothing is found. */
  onCreate?: (params: NewAccessoryParams) => void;
  isLowStockOnly?: boolean;
  /** Shown below the search field. */
  children?: ReactNode;
}

interface NoAccessoriesStateProps extends Pick<
  AccessorySearchProps,
  'onCreate' | 'isLowStockOnly'
> {
  search: string;
  isScanned: boolean;
  onClear: () => void;
}

function NoAccessoriesState({
  search,
  isScanned,
  isLowStockOnly,
  onCreate,
  onClear,
}: NoAccessoriesStateProps): ReactNode {
  const { t } = useTranslation();

  function getCreateAction(params: NewAccessoryParams): ButtonProps | undefined {
    return onCreate && { label: t('accessories.add'), onPress: () => onCreate(params) };
  }

  if (isScanned) {
    return (
      <EmptyState
        icon={ScanBarcodeIcon}
        tone="neutral"
        title={t('accessories.unknownBarcodeTitle')}
        message={t('accessories.unknownBarcodeMessage')}
        action={
          getCreateAction({ sku: search }) ?? { label: t('common.clearSearch'), onPress: onClear }
        }
      />
    );
  }
  if (search) {
    const params = /^\d+$/.test(search) ? { sku: search } : { name: search };
    return (
      <NoResultsState search={search} onClear={onClear} secondaryAction={getCreateAction(params)} />
    );
  }
  if (isLowStockOnly) {
    return (
      <EmptyState
        icon={CircleCheckIcon}
        tone="success"
        title={t('accessories.noLowStockTitle')}
        message={t('accessories.noLowStockMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={HeadphonesIcon}
      title={t('accessories.emptyTitle')}
      message={t(onCreate ? 'accessories.emptyMessage' : 'accessories.emptyPickerMessage')}
      action={getCreateAction({})}
    />
  );
}

/** A search field with a barcode scanner, above the matching accessories. */
export function AccessorySearch({
  onSelect,
  onCreate,
  isLowStockOnly,
  children,
}: AccessorySearchProps): ReactNode {
  const { t } = useTranslation();
  const { syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  const runAction = useRunAction();
  const [search, setSearch] = useState('');
  const [unknownSku, setUnknownSku] = useState<string | null>(null);
  const pages = useLocalPages('accessories.list', { search, isLowStockOnly });

  async function identifySku(sku: string): Promise<void> {
    const { accessory } = await syncClient.runQuery(storeId, 'accessories.identify', { sku });
    if (accessory) {
      onSelect(accessory);
    } else {
      setUnknownSku(sku);
      setSearch(sku);
    }
  }

  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t('accessories.searchPlaceholder')}
          value={search}
          onChangeText={setSearch}
          trailing={
            <ProductScanButton
              variant="accent"
              onScan={(sku) => void runAction(() => identifySku(sku))}
            />
          }
        />
        {children}
      </Toolbar>
      <PagedList
        key={String(isLowStockOnly)}
        pages={pages}
        renderRow={(accessory) => (
          <AccessoryListRow accessory={accessory} onPress={() => onSelect(accessory)} />
        )}
        emptyState={
          <NoAccessoriesState
            search={search}
            isScanned={search === unknownSku}
            isLowStockOnly={isLowStockOnly}
            onCreate={onCreate}
            onClear={() => setSearch('')}
          />
        }
      />
    </>
  );
}
