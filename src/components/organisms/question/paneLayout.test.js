import { chooseFittedPane } from './paneLayout';

const PHONE = { paneContentWidth: 358, screenHeight: 844, fontScale: 1 };

const createParagraph = length => ({
  type: 'paragraph',
  text: 'x'.repeat(length),
});
const createTable = rowCount => ({
  type: 'table',
  title: 'Sales',
  rows: Array(rowCount).fill(['1']),
});
const PREMISES = { blocks: [createParagraph(300)] };

test.each([
  ['a few premises', PREMISES.blocks, 'stimulus'],
  ['a small table', [createParagraph(60), createTable(3)], 'stimulus'],
  ['a passage', [createParagraph(800), createParagraph(800)], 'question'],
  ['a long list', [{ type: 'list', items: Array(14).fill('x') }], 'question'],
  ['a long table', [createTable(12)], 'question'],
  ['a chart', [{ type: 'bar' }], 'question'],
])('with %s, the expected pane is sized first', (_, blocks, expectedPane) => {
  expect(chooseFittedPane({ blocks }, PHONE, false)).toBe(expectedPane);
});

test('large text makes a short stimulus long', () => {
  expect(chooseFittedPane(PREMISES, { ...PHONE, fontScale: 2 }, false)).toBe(
    'question',
  );
});

test('a compact layout makes a short stimulus long', () => {
  expect(chooseFittedPane(PREMISES, PHONE, true)).toBe('question');
});
