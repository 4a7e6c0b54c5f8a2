import { compareNames, createSearchMatcher, normalizeText } from './text';

test('names sort naturally, ignoring case', () => {
  expect(['A10', 'b1', 'A2', 'a1'].sort(compareNames)).toEqual(['a1', 'A2', 'A10', 'b1']);
});

test('search ignores case, accents and word order', () => {
  expect(createSearchMatcher('CUBE cafe')(normalizeText('Café cube'))).toBe(true);
});

test('search requires every word', () => {
  expect(createSearchMatcher('red guppy')(normalizeText('Blue guppy'))).toBe(false);
});
