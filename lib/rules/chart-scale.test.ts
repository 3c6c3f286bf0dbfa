import { axisTicks } from './chart-scale';

test('ticks are round and reach past the highest value', () => {
  expect(axisTicks([1200_00, 7050_00], 100)).toEqual([8000_00, 6000_00, 4000_00, 2000_00, 0]);
});

test('a month of refunds takes the axis below zero', () => {
  expect(axisTicks([2000_00, -1300_00], 100)).toEqual([2000_00, 1000_00, 0, -1000_00, -2000_00]);
});

test('an empty year still has an axis', () => {
  expect(axisTicks([0, 0], 100)).toEqual([100, 0]);
});
