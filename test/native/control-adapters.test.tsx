import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Alert } from 'react-native';
import { nativeControlServices } from '../../apps/mobile/src/adapters/controls';
import { AndroidDatePicker, IosDatePicker } from '../../apps/mobile/src/adapters/date-picker';
import { setLanguage } from '../../apps/mobile/src/i18n';
import type { BottomSheetProps } from '../../apps/mobile/src/services';

function MockBottomSheet({ ref, onClose, children }: BottomSheetProps) {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return children;
}

jest.mock('@expo/ui/community/bottom-sheet', () => MockBottomSheet);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LOCAL_MIDNIGHT = new Date(2027, 2, 1);
const pickerProps = { title: 'Warranty', value: '2027-01-15', onClose: jest.fn() };

beforeAll(() => setLanguage('en'));
afterEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  const openDialog = DateTimePickerAndroid.open as jest.Mock;

  it("reports the chosen date in the phone's time zone", () => {
    render(<AndroidDatePicker {...pickerProps} />);

    openDialog.mock.lastCall[0].onValueChange({}, LOCAL_MIDNIGHT);

    expect(pickerProps.onClose).toHaveBeenCalledWith('2027-03-01');
  });

  it.each(['onDismiss', 'onError'])('reports null after %s', (callbackName) => {
    render(<AndroidDatePicker {...pickerProps} />);

    openDialog.mock.lastCall[0][callbackName]();

    expect(pickerProps.onClose).toHaveBeenCalledWith(null);
  });

  it('closes the dialog when it unmounts', () => {
    render(<AndroidDatePicker {...pickerProps} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  beforeEach(() => {
    render(<IosDatePicker {...pickerProps} />);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LOCAL_MIDNIGHT);
  });

  it('reports the chosen date after Done', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(pickerProps.onClose).toHaveBeenCalledWith('2027-03-01');
  });

  it('reports null if the sheet closes without Done', () => {
    fireEvent(screen.UNSAFE_getByType(MockBottomSheet), 'close');

    expect(pickerProps.onClose).toHaveBeenCalledWith(null);
  });
});

describe('requestConfirmation', () => {
  function showConfirmation() {
    const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();
    const answer = nativeControlServices.requestConfirmation({
      title: 'Delete?',
      message: '',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    const [, , buttons, options] = showAlert.mock.lastCall!;
    return { answer, buttons, options };
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves the %s button with %s', async (label, expected) => {
    const { answer, buttons } = showConfirmation();

    buttons?.find(({ text }) => text === label)?.onPress?.();

    expect(await answer).toBe(expected);
  });

  it("resolves Android's back button with false", async () => {
    const { answer, options } = showConfirmation();

    options?.onDismiss?.();

    expect(await answer).toBe(false);
  });
});
