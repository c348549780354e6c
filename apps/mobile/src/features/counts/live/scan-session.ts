import { MAX_SCANNED_CODE_LENGTH, type ScanResult } from '@phone-shop/domain';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { useRunMutation, type RunMutation } from '../../../data';
import { useServices, type Services } from '../../../services';
import { useShowToast } from '../../../ui';
import { createFrameFilter } from './frame-filter';
import { RESULT_STYLES } from './result-styles';

interface ScanSessionState {
  /** This phone's latest scan. Null before the first scan and after an undo. */
  lastScan: { id: string; result: ScanResult } | null;
}

/** Lives outside React state, so that a scan renders only its subscribers and never the camera. */
export interface ScanSession {
  state: StoreApi<ScanSessionState>;
  handleFrame: (text: string) => void;
  recordScan: (text: string) => Promise<void>;
  undoScan: (scanId: string) => Promise<void>;
}

interface ScanSessionOptions {
  countId: string;
  services: Services;
  runMutation: RunMutation;
  onFrameError: () => void;
}

function createScanSession({
  countId,
  services,
  runMutation,
  onFrameError,
}: ScanSessionOptions): ScanSession {
  const state = createStore<ScanSessionState>(() => ({ lastScan: null }));
  const isNewInView = createFrameFilter();

  async function recordScan(text: string): Promise<void> {
    const { scanId, result } = await runMutation('counts.scan', {
      scanId: services.random.createId(),
      countId,
      code: text.slice(0, MAX_SCANNED_CODE_LENGTH),
    });
    if (result === 'count_ended') {
      return;
    }
    services.playHaptic(RESULT_STYLES[result].haptic);
    services.countFeedback.playSound(result);
    AccessibilityInfo.announceForAccessibility(t(`counts.results.${result}`));
    state.setState({ lastScan: { id: scanId, result } });
  }

  function handleFrame(text: string): void {
    if (text && isNewInView(text, performance.now())) {
      recordScan(text).catch(onFrameError);
    }
  }

  async function undoScan(scanId: string): Promise<void> {
    await runMutation('counts.undoScan', { scanId });
    if (state.getState().lastScan?.id === scanId) {
      state.setState({ lastScan: null });
    }
  }

  return { state, handleFrame, recordScan, undoScan };
}

/** The session keeps its first `countId`, so key the calling component by that id. */
export function useScanSession(countId: string): ScanSession {
  const services = useServices();
  const runMutation = useRunMutation();
  const showToast = useShowToast();

  function handleFrameError(): void {
    services.playHaptic('error');
    showToast({ message: t('counts.scanFailed'), isError: true });
  }

  const [session] = useState(() =>
    createScanSession({ countId, services, runMutation, onFrameError: handleFrameError }),
  );
  useEffect(() => services.countFeedback.startSession(), [services]);
  return session;
}
