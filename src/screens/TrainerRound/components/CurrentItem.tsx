import { memo } from 'react';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRound } from '../../../hooks/useTrainers';
import { describeNewItem } from '../helpers';
import { CalculatorGame } from './CalculatorGame';
import { DataLookupGame, MentalMathsGame, SyllogismGame } from './ChoiceGames';
import { ScanningGame } from './ScanningGame';

export const CurrentItem = memo(function CurrentItemView() {
  const item = useRound(round => round.item);
  useAnnouncement(useRound(describeNewItem));
  if (!item) {
    return null;
  }
  switch (item.kind) {
    case 'calculator':
      return <CalculatorGame item={item} />;
    case 'choice':
      return item.blocks.length > 0 ? (
        <DataLookupGame item={item} />
      ) : (
        <MentalMathsGame item={item} />
      );
    case 'syllogism':
      return <SyllogismGame item={item} />;
    case 'sentence':
      return <ScanningGame item={item} />;
  }
});
