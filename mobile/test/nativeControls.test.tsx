import { SAO_PAULO } from '@frutear/core/geo';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '../src/components/base/DateTimeInput';
import { PinMarker } from '../src/components/map/PinMarker';
import { TreeMarker } from '../src/components/map/TreeMarker';

function openPicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType('DateTimePicker').props;
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

test.each([
  ['date', '2027-01-09', '2027-10-31'],
  ['time', '09:00', '22:30'],
])('the native %s picker returns a wall-clock value', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(<DateTimeInput label="Start" mode={mode} value={value} onChange={onChange} />);
  const picker = openPicker();
  picker.onValueChange({}, new Date('2027-10-31T22:30:00Z'));
  expect(picker).toMatchObject({ mode, timeZoneName: 'UTC' });
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('a fruit marker is a bitmap on Android and a view on iOS', () => {
  render(<TreeMarker treeId="id" speciesId="mango" label="Mango" {...SAO_PAULO} />);
  const marker = screen.getByLabelText('Mango');
  const isAndroid = Platform.OS === 'android';
  expect(marker.props.image !== undefined).toBe(isAndroid);
  expect(marker.children).toHaveLength(isAndroid ? 0 : 1);
});

test('a pressable marker stops the press from reaching the map', () => {
  render(
    <TreeMarker treeId="id" speciesId="mango" label="Mango" {...SAO_PAULO} onPress={jest.fn()} />,
  );
  expect(screen.getByLabelText('Mango').props.stopPropagation).toBe(true);
});

test('a dragged pin reports its new point', () => {
  const onDragEnd = jest.fn();
  render(<PinMarker point={SAO_PAULO} label="Pin" symbol="plus" onDragEnd={onDragEnd} />);
  fireEvent(screen.getByLabelText('Pin'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
