import { initialsOf, matchesSearch } from './text';

test('a search ignores case, accents, word order and stray spaces', () => {
  expect(matchesSearch('Zoë Müller', ' muller  ZOE ')).toBe(true);
});

test('a search needs all of its words', () => {
  expect(matchesSearch('Alder Cottage', 'alder house')).toBe(false);
});

test.each([
  ['ava de la sample', 'AS'],
  ['Ava', 'A'],
  ['Ava & Ben', 'AB'],
])('the initials of %p are %p', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
