import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test('the Android dialog opens once across renders and reports to the latest onChange', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { Picker } = require('../dateTimePicker').dateTimePicker;
  const props = { mode: 'date', label: 'Date', value: new Date(0), onDismiss: jest.fn() };
  const handleChange = jest.fn();
  const { rerender, unmount } = render(<Picker {...props} onChange={jest.fn()} />);
  rerender(<Picker {...props} onChange={handleChange} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(1));
  expect(handleChange).toHaveBeenCalledWith(new Date(1));
  unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
