import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { DateField } from './DateField';

const INITIAL_DATE = new Date(2027, 0, 5, 18, 30);

function pickDate(buttonName, pickedDate, props = {}) {
  const onChange = jest.fn();
  renderComponent(
    () => <DateField label="Due" hasTime value={INITIAL_DATE} onChange={onChange} {...props} />,
    {
      DatePicker: (picker) => <Button title="Pick" onPress={() => picker.onChange(pickedDate)} />,
    }
  );
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  fireEvent.press(screen.getByText('Pick'));
  return onChange.mock.lastCall[0];
}

test('picking a day keeps the time', () => {
  expect(pickDate(/^Due,/, new Date(2027, 0, 9))).toEqual(new Date(2027, 0, 9, 18, 30));
});

test('picking a time keeps the day', () => {
  expect(pickDate(/^Due time,/, new Date(2000, 0, 1, 7, 15))).toEqual(new Date(2027, 0, 5, 7, 15));
});

test('picking the last allowed day does not exceed maximumDate', () => {
  const maximumDate = new Date(2027, 0, 9, 10, 0);
  expect(pickDate(/^Due,/, new Date(2027, 0, 9), { maximumDate })).toEqual(maximumDate);
});
