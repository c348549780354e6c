import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { RowGroup } from './card';
import { Column, Row } from './layout';
import { RowFrame } from './row-frame';
import { useTheme } from './theme';
import { radii, sizes } from './tokens';

export function SkeletonBlock({
  width,
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.control, backgroundColor: colors.fill }} />
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowFrame
            key={index}
            minHeight={sizes.row}
            leading={<SkeletonBlock width={44} height={44} />}
          >
            <Column isFlexible gap="sm">
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
            <SkeletonBlock width={64} height={14} />
          </RowFrame>
        ))}
      </RowGroup>
    </View>
  );
}

export function DetailSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Row gap="lg">
        <SkeletonBlock width={84} height={84} />
        <Column isFlexible gap="sm">
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock width="45%" height={12} />
        </Column>
      </Row>
      <SkeletonBlock height={72} />
      <ListSkeleton rowCount={3} />
    </Column>
  );
}
