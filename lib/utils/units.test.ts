import { convertCapacity, convertFromCelsius, convertToCelsius } from './units';

test('78 °F is stored as 25.6 °C', () => {
  expect(convertToCelsius(78, 'F')).toBe(25.6);
});

test('every whole °F from 32 to 104 survives a round trip through storage', () => {
  const values = Array.from({ length: 73 }, (_, index) => 32 + index);
  expect(values.map((value) => convertFromCelsius(convertToCelsius(value, 'F'), 'F'))).toEqual(
    values
  );
});

test('every stored °C survives being shown and saved in °F', () => {
  const values = Array.from({ length: 401 }, (_, index) => index / 10);
  expect(values.map((value) => convertToCelsius(convertFromCelsius(value, 'F'), 'F'))).toEqual(
    values
  );
});

test('a US gallon is 3.785 L', () => {
  expect(convertCapacity(20, 'USgal', 'L')).toBeCloseTo(75.7);
});
