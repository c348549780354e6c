import type { ScannerServices, ScannerViewProps } from '@phone-shop/mobile/services';
import { Row, TextInput, themes } from '@phone-shop/mobile/ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface FakeScannerServices extends ScannerServices {
  fakeScanner: {
    /** Reports one camera frame that contains `text`. */
    emitFrame(text: string): void;
    emitError(): void;
    isMounted(): boolean;
  };
}

export function createFakeScannerServices(): FakeScannerServices {
  const mountedViews = new Set<ScannerViewProps>();

  function FakeScannerView(props: ScannerViewProps): ReactNode {
    useEffect(() => {
      mountedViews.add(props);
      return () => void mountedViews.delete(props);
    }, [props]);

    return (
      <Row style={[StyleSheet.absoluteFill, { backgroundColor: themes.dark.colors.fill }]}>
        <TextInput
          variant="caption"
          placeholder="Fake camera: type a code"
          style={{ textAlign: 'center' }}
          onSubmitEditing={(event) => props.onScan(event.nativeEvent.text)}
        />
      </Row>
    );
  }

  return {
    ScannerView: FakeScannerView,
    fakeScanner: {
      emitFrame: (text) => [...mountedViews].forEach((view) => view.onScan(text)),
      emitError: () => [...mountedViews].forEach((view) => view.onError()),
      isMounted: () => mountedViews.size > 0,
    },
  };
}
