/** An installation's APNs or FCM token. */
export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushServices {
  push: {
    /** Rejects if the phone cannot reach APNs or FCM, or the build has no push credentials. */
    getToken(): Promise<PushToken>;
    /**
     * Removes the displayed pushes, and stops delivery until the next `getToken`. iOS does so
     * offline. Android rejects if it cannot reach FCM.
     */
    unregisterInstallation(): Promise<void>;
    /** Returns the unsubscriber. */
    subscribeToTokenChanges(listener: (token: PushToken) => void): () => void;
    /**
     * Reports the data of each tapped push, starting with an unhandled tap that preceded the
     * subscription, such as the one that launched the app. Returns the unsubscriber.
     */
    subscribeToTaps(listener: (data: unknown) => void): () => void;
    /** Sets the number on the app's icon. */
    setBadgeCount(badgeCount: number): void;
  };
}
