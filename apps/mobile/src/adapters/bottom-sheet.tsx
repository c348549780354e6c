import BottomSheet, { type BottomSheetMethods } from '@expo/ui/community/bottom-sheet';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { BottomSheetProps } from '../services';

/** A SwiftUI sheet on iOS and a Material modal bottom sheet on Android, sized to its content. */
export function NativeBottomSheet({
  ref,
  backgroundColor,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const sheetRef = useRef<BottomSheetMethods>(null);
  useImperativeHandle(ref, () => ({ close: () => sheetRef.current?.close() }));
  // While an input has the focus, a `ScrollView` in the sheet consumes the first tap to blur it.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      backgroundStyle={{ backgroundColor }}
      onClose={onClose}
    >
      {children}
    </BottomSheet>
  );
}
