import {
  MethodCardLink,
  MethodCardListLink,
} from '../../../components/organisms/MethodCardLink';
import { CATALOGUE } from '../../../content';
import { findDrillMethod } from '../../../modules/planning/methodDrills';
import type { DrillRequest } from '../../../modules/planning/requests';

export function DrillMethodLink({ request }: { request: DrillRequest }) {
  const method = findDrillMethod(request, CATALOGUE);
  return 'cardId' in method ? (
    <MethodCardLink {...method} />
  ) : (
    <MethodCardListLink {...method} />
  );
}
