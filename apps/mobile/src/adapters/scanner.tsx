import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { ScannerServices, ScannerViewProps } from '../services';

// Android reports one code per frame, so a box's product barcode must not compete with its IMEI.
const BARCODE_SETTINGS = {
  device: { barcodeTypes: ['qr', 'code128', 'datamatrix'] },
  product: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39'] },
} satisfies Record<string, BarcodeSettings>;

// The zoom factor is `maximum * zoom` on Android and `maximum ** zoom` on iOS.
const MAGNIFIED_ZOOM = Platform.OS === 'android' ? 0.3 : 0.15;

function CameraScannerView({
  onScan,
  onError,
  isTorchOn,
  isMagnified,
  codeKind = 'device',
}: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      zoom={isMagnified ? MAGNIFIED_ZOOM : 0}
      barcodeScannerSettings={BARCODE_SETTINGS[codeKind]}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const nativeScannerServices: ScannerServices = { ScannerView: CameraScannerView };
