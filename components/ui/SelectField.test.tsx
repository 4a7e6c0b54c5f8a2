import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { SelectField } from './SelectField';

const OPTIONS = [
  ...Array.from({ length: 200 }, (_, index) => ({ value: `tank-${index}`, label: `Jar ${index}` })),
  { value: 'cafe', label: 'Show tank', detail: 'Café' },
];

function openOptions() {
  const onChange = jest.fn();
  renderComponent(() => (
    <SelectField label="Tank" options={OPTIONS} value="tank-1" onChange={onChange} />
  ));
  fireEvent.press(screen.getByRole('button', { name: 'Tank, Jar 1' }));
  return onChange;
}

test('selecting an option reports its value and closes the sheet', () => {
  const onChange = openOptions();
  fireEvent.press(screen.getByRole('radio', { name: 'Jar 2' }));
  expect(onChange).toHaveBeenCalledWith('tank-2');
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

test('search matches the detail, ignoring case and accents', () => {
  openOptions();
  fireEvent.changeText(screen.getByLabelText('Search'), 'CAFE');
  expect(screen.getByRole('radio')).toHaveTextContent(/Show tank/);
});

test('a long list mounts only its first rows', () => {
  openOptions();
  expect(screen.getAllByRole('radio').length).toBeLessThan(20);
});
