import type { PlainDate } from '@phone-shop/domain';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { SwitchProps } from 'react-native';

export interface BottomSheetHandle {
  close(): void;
}

export interface BottomSheetProps {
  ref: Ref<BottomSheetHandle>;
  backgroundColor: string;
  /** Called once the sheet has finished closing. */
  onClose: () => void;
  children: ReactNode;
}

export interface DatePickerProps {
  title: string;
  value: PlainDate;
  /** Receives null if the user cancels. */
  onClose: (date: PlainDate | null) => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

/** Native controls. The sheet and the picker are open while they are mounted. */
export interface ControlServices {
  BottomSheet: ComponentType<BottomSheetProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Switch: ComponentType<SwitchProps>;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}
