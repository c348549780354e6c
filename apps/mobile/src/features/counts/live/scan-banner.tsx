import type { QueryOutput } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLocalQuery } from '../../../data';
import { useRunAction } from '../../../feedback';
import { joinDetails } from '../../../i18n';
import {
  Column,
  createStyles,
  Icon,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { formatDeviceSubtitle } from '../../devices/device-text';
import { RESULT_STYLES } from './result-styles';
import type { ScanSession } from './scan-session';

function formatScanDetails({ device, code }: QueryOutput<'counts.getScan'>): string {
  return device ? joinDetails(device.modelText, formatDeviceSubtitle(device)) : code;
}

/** Shows the last scan from the replica, so the server's result replaces the phone's. */
export function ScanBanner({ session }: { session: ScanSession }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const runAction = useRunAction();
  const lastScan = useStore(session.state, (state) => state.lastScan);
  const scan = useLocalQuery('counts.getScan', lastScan && { scanId: lastScan.id }, {
    keepsPreviousData: true,
  }).data;

  if (!lastScan || !scan) {
    return (
      <Row justify="center" style={styles.banner}>
        <Text variant="bodyMedium" align="center">
          {t('counts.hint')}
        </Text>
      </Row>
    );
  }

  function undoScan(scanId: string): void {
    void runAction(() => session.undoScan(scanId), { successMessage: t('counts.undone') });
  }

  const { color, icon } = RESULT_STYLES[scan.result];
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[color] }]}>
      <Icon icon={icon} size={30} color="onAccent" />
      <Column accessible isFlexible>
        <Text variant="headline" color="onAccent">
          {t(`counts.results.${scan.result}`)}
        </Text>
        <Text variant="captionMedium" color="onAccent" numberOfLines={1} ellipsizeMode="middle">
          {formatScanDetails(scan)}
        </Text>
      </Column>
      <Touchable onPress={() => undoScan(scan.id)} style={styles.undoButton}>
        <Text variant="bodyStrong" color="onAccent">
          {t('counts.undo')}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  undoButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.control,
  },
}));
