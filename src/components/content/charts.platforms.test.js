import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { FormatterContext } from '../../hooks/useFormatter';
import { BarChart } from './BarChart';
import { HorizontalBarChart } from './HorizontalBarChart';

const BARS = [
  { label: 'Mon', value: 100, tooltip: 'Monday: €100.00' },
  { label: 'Tue', value: -50, tooltip: 'Tuesday: −€50.00' },
  { label: 'Wed', value: 0, tooltip: 'Wednesday: €0.00' },
];

/** Renders `chart` 300 points wide, and returns the props of its rounded rectangles. */
async function renderChart(chart) {
  await render(
    <FormatterContext value={{ formatNumber: String }}>
      {chart}
    </FormatterContext>,
  );
  await fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  return screen.root
    .queryAll(node => node.type === 'RNSVGRect' && node.props.rx !== undefined)
    .map(node => node.props);
}

test('draws a negative bar downwards from the same baseline, and no bar for zero', async () => {
  const [positive, negative, zero] = await renderChart(
    <BarChart bars={BARS} label="Profit" />,
  );

  expect(negative.y).toBeCloseTo(positive.y + positive.height);
  expect(negative.height).toBeCloseTo(positive.height / 2);
  expect(zero.height).toBe(0);
});

test('a tap on a bar shows its value, and a second tap hides it', async () => {
  await renderChart(<BarChart bars={BARS} label="Profit" />);
  const bar = screen.getByRole('button', { name: 'Tuesday: −€50.00' });

  await userEvent.press(bar);
  expect(screen.getByText('Tuesday: −€50.00')).toBeOnTheScreen();

  await userEvent.press(bar);
  expect(screen.queryByText('Tuesday: −€50.00')).toBeNull();
});

test('scales horizontal bars to the largest value, over full-width tracks', async () => {
  const rows = [
    { cells: ['Lucía', '4', '€80.00'], value: 80 },
    { cells: ['Marcos', '1', '€20.00'], value: 20 },
  ];

  const rectangles = await renderChart(<HorizontalBarChart rows={rows} />);

  expect(rectangles.map(({ width }) => width)).toEqual([300, 300, 300, 75]);
  // Victory's web build would emit a DOM group, which a phone cannot render.
  expect(screen.root.queryAll(node => node.type === 'g')).toEqual([]);
});
