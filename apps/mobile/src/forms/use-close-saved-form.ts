import { router } from 'expo-router';
import { useServices } from '../services';
import { useShowToast } from '../ui';

/** Returns a function that confirms a save with `message` and returns to the previous screen. */
export function useCloseSavedForm(): (message: string) => void {
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  return (message) => {
    playHaptic('success');
    showToast({ message });
    router.back();
  };
}
