import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderInApp } from '../../testing/render';
import { DateTimeField } from './DateTimeField';

test('the platform’s picker yields one date with its time', () => {
  const onChange = jest.fn();
  const chosen = new Date(2030, 0, 31, 9, 30);
  renderInApp(<DateTimeField label="Send at" value={new Date(2030, 0, 1)} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Send at/ }));
  if (Platform.OS === 'android') {
    const dialogs = DateTimePickerAndroid.open.mock.calls;
    dialogs[0][0].onValueChange({}, new Date(2030, 0, 31));
    expect(dialogs[1][0]).toMatchObject({ mode: 'time', value: new Date(2030, 0, 31) });
    dialogs[1][0].onValueChange({}, chosen);
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, chosen);
  }
  expect(onChange.mock.calls).toEqual([[chosen]]);
});
