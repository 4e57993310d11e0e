import { generateCalculatorItem } from './calculator/generator';
import { generateDataLookupItem } from './dataLookup/generator';
import type { ItemGenerator } from './items';
import { generateMentalMathsItem } from './mentalMaths/generator';
import type { TrainerRecord } from './record';
import { createScanningGenerator } from './scanning/generator';
import type { Passage } from './scanning/passages';
import { generateSyllogismItem } from './syllogisms/generator';
import type { TrainerId } from './trainers';

/** Only scanning reads `record` and `passages`. */
export function getItemGenerator(
  trainerId: TrainerId,
  record: TrainerRecord,
  passages: readonly Passage[],
): ItemGenerator {
  switch (trainerId) {
    case 'calculator':
      return generateCalculatorItem;
    case 'mentalMaths':
      return generateMentalMathsItem;
    case 'dataLookup':
      return generateDataLookupItem;
    case 'syllogisms':
      return generateSyllogismItem;
    case 'scanning':
      return createScanningGenerator(passages, record.scannedPassageIds);
  }
}
