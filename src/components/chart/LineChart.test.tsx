import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { plotOf, scaleOf } from './geometry';
import { LineChart } from './LineChart';
import { tickTexts } from './tickTexts';

const chartOf = (...rows) => ({
  steps: rows[0].map((_, at) => String(at + 1)),
  showStep: (step) => `day ${step}`,
  series: rows.map((values, at) => ({
    id: `s${at}`,
    name: `S${at}`,
    color: '#2196F3',
    values,
    showValue: (value) => `€${value}`,
  })),
});

test.each([
  [
    ['-120.00', '310.00'],
    ['400', '200', '0', '-200'],
  ],
  [
    ['0.10', '0.30'],
    ['0.30', '0.25', '0.20', '0.15', '0.10'],
  ],
  [['0'], ['1.0', '0.5', '0.0', '-0.5', '-1.0']],
])('the axis of %j has round ticks', (values, ticks) => {
  expect(scaleOf(chartOf(values).series, true).ticks).toEqual(ticks);
});

describe.each([true, false])('with axes: %s', (axes) => {
  test.each([
    ['one point', ['5.00']],
    ['a flat line below zero', ['-5.00', '-5.00']],
    ['amounts that floats cannot tell apart', ['999999999999999.98', '999999999999999.99']],
    ['ten years of days', Array.from({ length: 3653 }, (_, at) => String(((at * 37) % 1001) - 500))],
  ])('%s stays inside the plot, and a finger finds each step', (_, values) => {
    const data = chartOf(values);
    const { curves, stepAt } = plotOf(data, scaleOf(data.series, axes), { width: 300, height: 100 });
    const [{ points }] = curves;
    expect(points.filter(({ x, y }) => x > 0 && x < 300 && y > 0 && y < 100)).toHaveLength(values.length);
    expect(points.map(({ x }) => stepAt(x))).toEqual([...values.keys()]);
    expect([stepAt(-50), stepAt(999)]).toEqual([0, values.length - 1]);
  });
});

test('a negative value lies below the zero line, and a gap breaks the curve', () => {
  const data = chartOf(['10', undefined, '-30']);
  const { zeroY, curves } = plotOf(data, scaleOf(data.series, false), { width: 300, height: 100 });
  expect([curves[0].points[0].y, zeroY, curves[0].points[2].y]).toEqual([10, 30, 90]);
  expect(curves[0].stroke.match(/M/g)).toHaveLength(2);
});

test('several series have a legend and a text alternative, and a screen reader steps through exact values', async () => {
  const data = chartOf(['999999999999999.98', '999999999999999.99', '-1.00'], [undefined, '2.00', undefined]);
  await render(<LineChart data={data} height={200} axes />, { wrapper: GestureHandlerRootView });
  const chart = screen.getByTestId('chart');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.getByTestId('chart-legend')).toHaveTextContent(/S0.?S1/);
  expect(chart).toHaveAccessibleName(
    'S0: from €999999999999999.98 (day 1) to €-1.00 (day 3). Lowest €-1.00, highest €999999999999999.99. S1: €2.00 (day 2).',
  );
  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: 'day 2, S0, €999999999999999.99, S1, €2.00' });
  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/S0€999999999999999\.99.?S1€2\.00day 2/);
});

test.each([
  [
    ['900.00', '1000.00'],
    ['1,000', '500', '0'],
  ],
  [['0.00'], ['1.0', '0.5', '0.0']],
  [['1400000.00'], ['1.5M', '1M', '0.5M', '0']],
  [['-999999999999.99'], ['0', '-0.5T', '-1T']],
])('from zero, the axis of %j reads %j', (values, texts) => {
  expect(tickTexts(scaleOf(chartOf(values).series, true, true).ticks)).toEqual(texts);
});

test('an axis keeps every digit where a short form would hide the differences', () => {
  expect(tickTexts(['5000200', '5000100', '5000000'])).toEqual(['5,000,200', '5,000,100', '5,000,000']);
});

test('days that lie unevenly apart are drawn where they fall in time', () => {
  const data = { ...chartOf(['1', '2', '3']), steps: ['2027-01-01', '2027-01-02', '2027-01-11'], spacedByDate: true };
  const { xOf, stepAt } = plotOf(data, scaleOf(data.series, true), { width: 132, height: 100 });
  expect([0, 1, 2].map(xOf)).toEqual([16, 26, 116]);
  expect([20, 70, 72].map(stepAt)).toEqual([0, 1, 2]);
});
