import type { CountFeedbackServices } from '@phone-shop/mobile/services';

export interface FakeCountFeedbackServices extends CountFeedbackServices {
  fakeCountFeedback: { isSessionActive: boolean; playedSounds: string[] };
}

export function createFakeCountFeedbackServices(): FakeCountFeedbackServices {
  const fakeCountFeedback: FakeCountFeedbackServices['fakeCountFeedback'] = {
    isSessionActive: false,
    playedSounds: [],
  };
  return {
    fakeCountFeedback,
    countFeedback: {
      startSession() {
        fakeCountFeedback.isSessionActive = true;
        return () => {
          fakeCountFeedback.isSessionActive = false;
        };
      },
      playSound: (result) => void fakeCountFeedback.playedSounds.push(result),
    },
  };
}
