import { listPracticeRows } from './comparison';

const createSet = questionCount => ({
  questionIds: Array(questionCount).fill('id'),
});
const createMock = (kind, questionCount) => ({
  kind,
  sections: [createSet(questionCount)],
});

const CATALOGUE = {
  packs: [{ ...createSet(12), isTaster: true }, createSet(1000)],
  mocks: [
    createMock('sprint', 47),
    createMock('sprint', 47),
    createMock('section', 44),
    createMock('full', 184),
  ],
};

test('counts what each plan can open', () => {
  expect(listPracticeRows(CATALOGUE).map(Object.values)).toEqual([
    ['Full mocks', false, '1'],
    ['Section papers', false, '1'],
    ['Sprint mocks', '1', '2'],
    ['Speed trainers', '2', '5'],
    ['Packs, with tasters', '1', '2'],
    ['Questions', '59', '1,334'],
  ]);
});

test('leaves out a kind of paper that the catalogue lacks', () => {
  const rows = listPracticeRows({ ...CATALOGUE, mocks: [] });
  expect(rows.map(row => row.feature)).not.toContain('Section papers');
});
