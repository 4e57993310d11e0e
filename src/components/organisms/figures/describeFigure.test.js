import {
  describeOptionDiagram,
  describePieChart,
  describeSeriesChart,
  describeVennDiagram,
} from './describeFigure';

test('describeSeriesChart gives every value with its series and category', () => {
  expect(
    describeSeriesChart({
      type: 'bar',
      title: 'Sales',
      valueLabel: 'Tickets',
      categoryLabel: 'Month',
      categories: ['Jan', 'Feb'],
      series: [
        { name: 'Adult', values: [4200, 3800] },
        { name: 'Child', values: [90, 0] },
      ],
    }),
  ).toBe(
    'Bar chart: Sales. Tickets by Month. Adult: Jan, 4,200; Feb, 3,800. Child: Jan, 90; Feb, 0.',
  );
});

test('describePieChart gives every slice with its unit', () => {
  expect(
    describePieChart({
      title: 'Land',
      unit: '°',
      slices: [
        { label: 'Wheat', value: 270 },
        { label: 'Beans', value: 90 },
      ],
    }),
  ).toBe('Pie chart: Land. Wheat, 270°; Beans, 90°.');
});

test('describeVennDiagram names the sets of every region', () => {
  expect(
    describeVennDiagram({
      title: 'Clubs',
      sets: ['Chess', 'Choir'],
      regions: { A: '4', B: '6', AB: 'x' },
      outside: '0',
    }),
  ).toBe(
    'Venn diagram: Clubs. Chess only: 4. Choir only: 6. Chess and Choir only: x. Outside every set: 0.',
  );
});

test('describeVennDiagram names the shapes of a mixed-shape diagram', () => {
  expect(
    describeVennDiagram({
      title: 'Clubs',
      layout: 'three-chain',
      sets: ['Chess', 'Choir', 'Drama'],
      regions: { A: '4', B: '6', C: '1', AB: '2', BC: '3' },
    }),
  ).toContain(
    'The pentagon is Chess. The oval is Choir. The diamond is Drama. It has these regions and no others. Chess only: 4.',
  );
});

test('describeOptionDiagram lists the regions of a diagram without numbers', () => {
  expect(
    describeOptionDiagram(['Chess', 'Choir'], { regions: { AB: '', A: '' } }),
  ).toBe(
    'It has these regions and no others. Chess only. Chess and Choir only.',
  );
});
