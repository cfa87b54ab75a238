// The libraries' own JavaScript runs here. Only their native side is replaced.
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { useAppForm } from '../../hooks/useAppForm';
import { DateField } from './DateField';
import { PickerField } from './PickerField';

const mockOpenDialog = jest.fn();
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const dialog = { open: () => mockOpenDialog(), dismiss: async () => true };
  return {
    ...registry,
    getEnforcing: name =>
      /^RNC\w+Picker$/.test(name) ? dialog : registry.getEnforcing(name),
  };
});

const CHOSEN_TIMESTAMP = new Date(2027, 0, 20).getTime();
const UNIT_OPTIONS = [
  { value: 'kg', label: 'By weight' },
  { value: 'unit', label: 'By unit' },
];

function Fields() {
  const form = useAppForm({ defaultValues: { day: '2027-01-09', unit: 'kg' } });
  return (
    <>
      <DateField form={form} name="day" label="Date" />
      <PickerField
        form={form}
        name="unit"
        label="Sold"
        options={UNIT_OPTIONS}
      />
    </>
  );
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function emitNativeEvent(viewType, handlerName, nativeEvent) {
  const [view] = screen.container.queryAll(({ type }) => type === viewType);
  return act(() => view.props[handlerName]({ nativeEvent }));
}

beforeEach(async () => {
  mockOpenDialog.mockReset();
  await renderComponent(<Fields />, { device: { DateTimePicker } });
});

if (Platform.OS === 'android') {
  test('a date confirmed in the dialog becomes the value', async () => {
    mockOpenDialog.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: CHOSEN_TIMESTAMP,
    });

    await pressButton('Date: 9 Jan 2027');

    expect(await screen.findByText('20 Jan 2027')).toBeOnTheScreen();
    expect(mockOpenDialog).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['was cancelled', async () => ({ action: 'dismissedAction' })],
    ['failed', () => Promise.reject(new Error('No activity'))],
  ])('the date dialog opens again after it %s', async (_name, openDialog) => {
    mockOpenDialog.mockImplementation(openDialog);

    await pressButton('Date: 9 Jan 2027');
    await pressButton('Date: 9 Jan 2027');

    expect(mockOpenDialog).toHaveBeenCalledTimes(2);
  });

  test('an option of the drop-down menu becomes the value', async () => {
    await emitNativeEvent('RNCAndroidDropdownPicker', 'onSelect', {
      position: 1,
    });

    expect(
      screen.getByText('By unit', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
} else {
  test.each([
    ['Done', 'Date: 20 Jan 2027'],
    ['Close', 'Date: 9 Jan 2027'],
  ])('%s on the inline calendar leaves "%s"', async (buttonName, name) => {
    await pressButton('Date: 9 Jan 2027');
    await emitNativeEvent('RNDateTimePicker', 'onChange', {
      timestamp: CHOSEN_TIMESTAMP,
    });

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('an option of the wheel becomes the value', async () => {
    await pressButton('Sold: By weight');
    await emitNativeEvent('RNCPicker', 'onChange', {
      newValue: 'unit',
      newIndex: 1,
    });

    await pressButton('Done');

    expect(screen.getByText('By unit')).toBeOnTheScreen();
  });
}
