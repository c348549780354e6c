import type { ComponentType } from 'react';

export interface ScannerViewProps {
  /** Called for every frame that contains a code, so one code in view is reported repeatedly. */
  onScan: (text: string) => void;
  onError: () => void;
  isTorchOn: boolean;
  /** From 0 (none) to 1 (the camera's maximum). */
  zoom: number;
  /** Selects the symbologies: `device` (the default) for IMEIs and labels, `product` for retail. */
  codeKind?: 'device' | 'product';
}

export interface ScannerServices {
  /** The camera preview, filling its parent. Only one may be mounted at a time. */
  ScannerView: ComponentType<ScannerViewProps>;
}
