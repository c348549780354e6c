import type { ComponentType } from 'react';

export interface ScannerViewProps {
  /** Called for every frame that contains a code, so one code in view is reported repeatedly. */
  onScan: (text: string) => void;
  onError: () => void;
  isTorchOn: boolean;
  /** Lets a phone that cannot focus closely read a small barcode from further away. */
  isMagnified: boolean;
  /** Selects the symbologies: `device` (the default) for IMEIs and labels, `product` for retail. */
  codeKind?: 'device' | 'product';
}

export interface ScannerServices {
  /** The camera preview, filling its parent. Only one may be mounted at a time. */
  ScannerView: ComponentType<ScannerViewProps>;
}
