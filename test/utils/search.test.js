import { matchesSearch } from '../../src/utils/search';

test.each([
  ['klm4821', 'KLM-4821'],
  ['KLM 4821', 'KLM-4821'],
  ['4821', 'KLM-4821'],
  ['jose', 'José García'],
  ['a123bc', 'А 123 ВС'],
  ['иван', 'Иван Петров'],
])('%j matches %j', (query, value) => {
  expect(matchesSearch(query, [null, value])).toBe(true);
});

test('a different plate does not match', () => {
  expect(matchesSearch('4822', ['KLM-4821'])).toBe(false);
});
