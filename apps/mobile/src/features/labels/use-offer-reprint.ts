export function useOfferReprint(): (deviceId: string) => Promise<void> {
  return () => Promise.resolve();
}
