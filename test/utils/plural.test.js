import { formatCount } from '../../src/utils/plural';

test.each([
  [0, '0 points'],
  [1, '1 point'],
  [6_172_839, '6,172,839 points'],
])('formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'point')).toBe(expected);
});
