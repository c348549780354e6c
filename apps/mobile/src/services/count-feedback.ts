import type { ScanResult } from '@phone-shop/domain';

export interface CountFeedbackServices {
  countFeedback: {
    /** Loads the sounds and keeps the screen awake until the returned function is called. */
    startSession(): () => void;
    /** Plays nothing outside a session. */
    playSound(result: ScanResult): void;
  };
}
