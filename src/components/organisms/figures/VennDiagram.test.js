import { render, screen } from '@testing-library/react-native';
import { VennDiagram } from './VennDiagram';

test('set names stop growing at 130%, since the diagram has a fixed width', () => {
  const block = {
    type: 'venn',
    title: 'Clubs',
    sets: ['Chess', 'Drama'],
    regions: { A: '4', B: '7', AB: '2' },
  };

  render(<VennDiagram block={block} />);

  expect(screen.getByText('Chess')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
