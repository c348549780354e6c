import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerServices, ScannerViewProps } from '../services';

// Android reports one code per frame, so a box's product barcode must not compete with its IMEI.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'code128', 'datamatrix'] };

function CameraScannerView({ onScan, onError, isTorchOn, zoom }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      zoom={zoom}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const nativeScannerServices: ScannerServices = { ScannerView: CameraScannerView };
