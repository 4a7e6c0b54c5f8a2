import { addDays } from 'date-fns/addDays';

import { GERMAN_LOCALE, US_LOCALE } from '@/dev/testing/locales';
import { createFormatter } from '@/lib/utils/formatter';

import {
  createLogEntrySchema,
  toLogEntryFormValues,
  type LogEntryFormValues,
} from './logEntryForm';

function parseForm(
  values: Partial<LogEntryFormValues>,
  { locale = US_LOCALE, hasPhotos = false } = {}
) {
  const format = createFormatter(locale);
  const formValues = { ...toLogEntryFormValues(format, {}), ...values };
  return createLogEntrySchema(format, hasPhotos).safeParse(formValues);
}

it.each([US_LOCALE, GERMAN_LOCALE])('reads decimal commas in $languageTag', (locale) => {
  const { data } = parseForm({ ph: '6,8', ammoniaPpm: '0,025' }, { locale });
  expect(data).toMatchObject({ ph: 6.8, ammoniaPpm: 0.025 });
});

it.each<[Partial<LogEntryFormValues>, string]>([
  [{ ph: '6..5' }, 'ph'],
  [{ ph: '72' }, 'ph'],
  [{ tdsPpm: '1e3' }, 'tdsPpm'],
  [{ khDegrees: '-2' }, 'khDegrees'],
  [{ tempC: '26' }, 'tempC'],
  [{}, 'waterChangePct'],
  [{ type: 'note', text: '  ' }, 'text'],
  [{ type: 'breeding' }, 'breedingEvent'],
  [{ type: 'breeding', breedingEvent: 'fryCount' }, 'count'],
  [{ ph: '7', date: addDays(new Date(), 2) }, 'date'],
])('reports input %# at its field only', (values, field) => {
  expect(parseForm(values).error?.issues.map(({ path }) => path.join())).toEqual([field]);
});

it('drops what was typed for another type', () => {
  const { data } = parseForm({ type: 'note', text: 'Shy', ph: '72', count: '5' });
  expect(data).toMatchObject({ text: 'Shy', ph: null, count: null });
});

it('accepts an entry that has only photos', () => {
  expect(parseForm({ type: 'note' }, { hasPhotos: true }).data?.text).toBe('Photo');
});

it('shows 25.6 °C as 78 °F and saves it unchanged', () => {
  const { tempC } = toLogEntryFormValues(createFormatter(US_LOCALE), { tempC: 25.6 });
  expect([tempC, parseForm({ tempC }).data?.tempC]).toEqual(['78', 25.6]);
});
