import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { buildTankLabel } from '@/lib/domain/labels/tankLabel';

import { buildLabelSheet, getDefaultPaper } from './labelSheet';

function buildLabel(tankName, speciesNames = [], roomName = 'Garage') {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank(tankName, { roomId: builder.addRoom(roomName) });
  speciesNames.forEach((commonName) => builder.addGroup(tankId, { male: 1 }, { commonName }));
  return buildTankLabel(builder.records, builder.records.tank.get(tankId));
}

test('names stay text in the HTML', () => {
  const markup = '<img src=x>';
  const { html } = buildLabelSheet([buildLabel(markup, [markup], markup)], 'A4');

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=x&#62;/g)).toHaveLength(3);
});

test('a crowded tank names two species and counts the others', () => {
  const label = buildLabel('Show', ['Cory', 'Angelfish', 'Danio', 'Barb']);
  expect(label.inhabitantLines).toEqual(['Angelfish', 'Barb', 'and 2 more']);
});

test.each([
  ['en-US', 'Letter'],
  ['fr-CA', 'Letter'],
  ['en-GB', 'A4'],
])('the default paper for %s is %s', (languageTag, expected) => {
  expect(getDefaultPaper(languageTag)).toBe(expected);
});
