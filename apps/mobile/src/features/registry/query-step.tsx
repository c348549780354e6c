import { formatImei } from '@phone-shop/domain';
import { useMutation } from '@tanstack/react-query';
import CopyIcon from 'lucide-react-native/icons/copy';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import GlobeXIcon from 'lucide-react-native/icons/globe-x';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOffline } from '../../data';
import { useServices } from '../../services';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  FieldMessage,
  IconButton,
  Row,
  ScrollBody,
  sizes,
  spacing,
  Text,
  Toolbar,
  useBottomInset,
  useTheme,
} from '../../ui';
import { isRegistryUrl, REGISTRY_URL } from './registry-url';

const FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** Copies the IMEI when it mounts. */
function ImeiBar({ imei, onOpenBrowser }: { imei: string; onOpenBrowser: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clipboard, playHaptic } = useServices();
  const { mutate: copyImei, isError } = useMutation({
    mutationFn: (text: string) => clipboard.writeText(text),
    onSuccess: () => playHaptic('selection'),
  });
  useEffect(() => copyImei(imei), [copyImei, imei]);

  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text variant="bodyStrong" isTabular>
          {formatImei(imei)}
        </Text>
        <Text variant="caption" color={isError ? 'textMuted' : 'success'}>
          {isError ? t('registry.imeiNotCopied') : t('registry.imeiCopied')}
        </Text>
      </Column>
      <IconButton icon={CopyIcon} label={t('registry.copyImei')} onPress={() => copyImei(imei)} />
      <IconButton
        icon={ExternalLinkIcon}
        label={t('registry.openInBrowser')}
        onPress={onOpenBrowser}
      />
    </Row>
  );
}

function LoadingOverlay(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      justify="center"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </Column>
  );
}

/** Unlike `Footer`, it stays below the keyboard, where it cannot cover the page's focused field. */
function PageFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <Column
      gap="sm"
      style={{ backgroundColor: colors.surface, paddingBottom: bottomInset + spacing.xs }}
    >
      <Divider />
      <Toolbar>{children}</Toolbar>
    </Column>
  );
}

interface QueryStepProps {
  imei: string;
  onContinue: () => void;
  onClose: () => void;
}

export function QueryStep({ imei, onContinue, onClose }: QueryStepProps): ReactNode {
  const { t } = useTranslation();
  const { WebView, openUrl } = useServices();
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const { mutate: openBrowser, isError: hasBrowserFailed } = useMutation({
    mutationFn: () => openUrl(REGISTRY_URL),
  });

  if (isOffline && loadStatus !== 'loaded') {
    return (
      <ScrollBody>
        <EmptyState
          icon={WifiOffIcon}
          tone="caution"
          title={t('registry.offlineTitle')}
          message={t('registry.offlineMessage')}
          action={{ label: t('common.close'), variant: 'secondary', onPress: onClose }}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <Toolbar>
        <ImeiBar imei={imei} onOpenBrowser={openBrowser} />
        <FieldMessage message={hasBrowserFailed ? t('registry.browserFailed') : null} />
      </Toolbar>
      <Divider />
      {loadStatus === 'failed' ? (
        <ScrollBody>
          <EmptyState
            icon={GlobeXIcon}
            tone="danger"
            title={t('registry.loadFailedTitle')}
            message={t('registry.loadFailedMessage')}
            action={{
              label: t('common.retry'),
              variant: 'secondary',
              onPress: () => setLoadStatus('loading'),
            }}
            secondaryAction={{ label: t('registry.openInBrowser'), onPress: openBrowser }}
          />
        </ScrollBody>
      ) : (
        <Column isFlexible>
          <WebView
            url={REGISTRY_URL}
            label={t('registry.pageLabel')}
            bottomOffset={bottomInset + FOOTER_HEIGHT}
            isUrlAllowed={isRegistryUrl}
            onLoad={() => setLoadStatus((status) => (status === 'failed' ? status : 'loaded'))}
            onError={() => setLoadStatus('failed')}
          />
          {loadStatus === 'loading' && <LoadingOverlay />}
        </Column>
      )}
      <PageFooter>
        <Button label={t('registry.recordResult')} onPress={onContinue} />
      </PageFooter>
    </>
  );
}
