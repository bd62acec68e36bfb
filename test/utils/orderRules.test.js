import {
  calculatePointsLimit,
  calculateTotal,
  getListPrice,
  getNextStage,
  hasUnpaidBalance,
} from '../../src/utils/orderRules';
import cases from '../cases/orderRules.json';

test.each(cases.totals)('calculateTotal: $name', ({ expected, ...order }) => {
  expect(calculateTotal(order)).toBe(expected);
});

test.each(cases.pointsLimits)('calculatePointsLimit: $name', ({ expected, ...inputs }) => {
  expect(calculatePointsLimit(inputs)).toBe(expected);
});

test.each(cases.nextStages)('getNextStage: $stage leads to $expected', ({ stage, expected }) => {
  expect(getNextStage(stage)).toBe(expected);
});

test.each(cases.unpaidChecks)('hasUnpaidBalance: $name', ({ total, paid, expected }) => {
  expect(hasUnpaidBalance({ stage: 'ready', total, paid })).toBe(expected);
});

test.each(cases.listPrices)('getListPrice: $name', ({ diameter, expected, ...service }) => {
  expect(getListPrice(service, diameter)).toBe(expected);
});
