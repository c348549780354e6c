import { Alert, Switch } from 'react-native';
import type { Confirmation, ControlServices } from '../services';
import { NativeBottomSheet } from './bottom-sheet';
import { NativeDatePicker } from './date-picker';

function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const nativeControlServices: ControlServices = {
  BottomSheet: NativeBottomSheet,
  DatePicker: NativeDatePicker,
  Switch,
  requestConfirmation,
};
