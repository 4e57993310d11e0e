import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { loadMethodCards } from '../../../content/methods';
import type { MethodCardId } from '../../../content/methods/cardIds';
import type { MethodCard } from '../../../content/methods/types';
import { PendingRecordScreen } from '../../templates/PendingRecordScreen';

type MethodCards = Record<MethodCardId, MethodCard>;

interface Props {
  /** The title of the screen that is shown until the cards are loaded. */
  title: string;
  children(cards: MethodCards): ReactNode;
}

export function MethodCardsLoader({ title, children }: Props) {
  const { showBoundary } = useErrorBoundary();
  const [cards, setCards] = useState<MethodCards | null>(null);
  useEffect(() => {
    loadMethodCards().then(setCards, showBoundary);
  }, [showBoundary]);
  return cards ? (
    children(cards)
  ) : (
    <PendingRecordScreen title={title} status="loading" />
  );
}
