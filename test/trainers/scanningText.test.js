import { listPhrases } from '../../src/modules/trainers/scanning/phrases';
import { splitSentences } from '../../src/modules/trainers/scanning/sentences';

describe('splitSentences', () => {
  test.each([
    'It rained.|Did it stop?|It did!|Good.',
    'It rose 2.5 per cent.|It cost £1.20.|1,400 were sold.',
    'Dr. Rao met Mrs. Webb and Prof. Ng.|They talked.',
    'It was by J. R. Hale and A. Singh.|Nobody read it.',
    'It dates from c. 1520, says vol. 2, p. 14.|Hale agrees.',
    'She lived at No. 9, near St. Helens.|He said no.|Webb left.',
    'It was sold to Hale Ltd.|The mill closed at 5 p.m.|It never reopened.',
    'The U.S. Navy bought some, e.g. The Heron.|It sank.',
    'They lacked vitamin C.|The crew fell ill.',
    "He called it 'a folly'.|'It will fall.'|It stood.",
    '“Why?” Hale asked.|“Who knows?”|The clerk shrugged.',
    '"Stop!" she said.|(He did not.)|Émile did.',
    'It faded... and returned.|£40 was paid.',
    "Its orbit nears the Earth's.|Any comet is logged.",
    'Most hatch, but some don’t.|Hale counted them.',
    'A heading with no full stop',
  ])('splits %s', marked => {
    expect(splitSentences(marked.replaceAll('|', ' '))).toEqual(
      marked.split('|'),
    );
  });
});

describe('listPhrases', () => {
  test.each([
    ['It cost £1,250.50, or 2.5 per cent more.', ['£1,250.50', '2.5 per cent']],
    [
      'It grew 12% in the 1930s, to 1.1 million.',
      ['12%', '1930s', '1.1 million'],
    ],
    ['It ran 1914–18, at 40°C.', ['1914–18', '40°C']],
    ['It opened on 3 May 1901.', ['3 May 1901']],
    [
      "It passed to Zoë O'Brien and Ana Lloyd-Webb's son.",
      ["Zoë O'Brien", 'Ana Lloyd-Webb'],
    ],
    ["It ran from Miller's Flat to Sant'Elmo.", ["Miller's Flat", "Sant'Elmo"]],
    ["It paid the Seamen's Widows' Society.", ["Seamen's Widows' Society"]],
    ['It crossed the Gulf of Sorn.', ['Gulf of Sorn']],
    ['Only one in three qualifies.', []],
    ['The Lyric Rooms closed.', ['Lyric Rooms']],
    ["Earlier writers said 'Nothing lasts'.", []],
    [
      'It took forty-six years and a hundred flights.',
      ['forty-six years', 'a hundred flights'],
    ],
    [
      'It lost two-thirds in the nineteenth century.',
      ['two-thirds', 'nineteenth century'],
    ],
    ['It holds two hundred and fifty books.', ['two hundred and fifty books']],
    ['It holds twenty-five thousand books.', ['twenty-five thousand books']],
    ['Neither of the two was found.', []],
  ])('%s has %j', (sentence, expected) => {
    expect(listPhrases(sentence).map(phrase => phrase.text)).toEqual(expected);
  });
});
