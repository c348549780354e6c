import type { LabelContent } from '@phone-shop/labels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { joinDetails } from '../../i18n';
import { Column, createStyles, radii, SkeletonBlock, spacing, Text } from '../../ui';
import type { LabelImage } from './use-label-image';

interface LabelPreviewProps {
  content: LabelContent;
  image: LabelImage;
}

export function LabelPreview({ content, image }: LabelPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = joinDetails(content.title, ...content.details, content.price?.amount);
  return (
    <Column gap="md" align="center" style={styles.frame}>
      <Image
        accessible
        role="img"
        aria-label={t('labels.preview', { text })}
        accessibilityIgnoresInvertColors
        source={{ uri: image.dataUri }}
        fadeDuration={0}
        style={[styles.image, { aspectRatio: image.aspectRatio }]}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('labels.previewCaption')}
      </Text>
    </Column>
  );
}

export function LabelSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      <SkeletonBlock height={252} />
      <SkeletonBlock height={96} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  image: { width: '100%', borderRadius: radii.control },
}));
