import { SCAN_RESULTS, type ScanResult } from '@phone-shop/domain';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import countedSound from '../../assets/sounds/counted.wav';
import duplicateSound from '../../assets/sounds/duplicate.wav';
import soldFoundSound from '../../assets/sounds/sold-found.wav';
import unknownSound from '../../assets/sounds/unknown.wav';
import type { CountFeedbackServices } from '../services';

const KEEP_AWAKE_TAG = 'count';

const SOUND_ASSETS: Record<ScanResult, number> = {
  counted: countedSound,
  duplicate: duplicateSound,
  sold_found: soldFoundSound,
  unknown: unknownSound,
};

const players = new Map<ScanResult, AudioPlayer>();

// Counting works without sound and without the wake lock.
function logFailure(error: unknown): void {
  console.warn('Count feedback failed', error);
}

function endSession(): void {
  deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure);
  for (const player of players.values()) {
    player.remove();
    player.release();
  }
  players.clear();
}

function startSession(): () => void {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logFailure);
  setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }).catch(
    logFailure,
  );
  for (const result of SCAN_RESULTS) {
    // By default, iOS deactivates the audio session after each sound.
    players.set(result, createAudioPlayer(SOUND_ASSETS[result], { keepAudioSessionActive: true }));
  }
  return endSession;
}

function playSound(result: ScanResult): void {
  const player = players.get(result);
  player
    ?.seekTo(0)
    .then(() => player.play())
    .catch(logFailure);
}

export const nativeCountFeedbackServices: CountFeedbackServices = {
  countFeedback: { startSession, playSound },
};
