import { dropRightWhile } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useStores } from '../../../context/StoresContext';
import { usePacer, useProgress } from '../../../hooks/useStoreState';
import {
  getRecentMocks,
  MAX_CHARTED_MOCK_COUNT,
} from '../../../modules/history/lossTrend';
import { isPacerPaper, mergeNewestFirst } from '../historyItems';

const ENTRY_BATCH_SIZE = 40;

/** Lists the latest sessions and pacer papers, newest first. It reads no more of the history than the screen needs. */
export function useHistoryItems() {
  const { logger, progress } = useStores();
  const entries = useProgress(state => state.entries);
  const isComplete = useProgress(state => state.firstLoadedPageIndex === 0);
  const papers = usePacer(state => state.papers);
  const [minEntryCount, setMinEntryCount] = useState(ENTRY_BATCH_SIZE);
  const [hasReadFailed, setHasReadFailed] = useState(false);

  useEffect(() => {
    progress
      .loadHistory(
        latest =>
          latest.length >= minEntryCount &&
          getRecentMocks(latest).length === MAX_CHARTED_MOCK_COUNT,
      )
      .catch(error => {
        logger.logError('Reading the history failed', error);
        setHasReadFailed(true);
      });
  }, [logger, minEntryCount, progress]);

  const items = useMemo(() => {
    const mergedItems = mergeNewestFirst(entries, papers);
    // An older paper waits for the unread sessions that come before it in the list.
    return isComplete ? mergedItems : dropRightWhile(mergedItems, isPacerPaper);
  }, [entries, isComplete, papers]);

  return {
    items,
    hasReadFailed,
    loadMore: () => setMinEntryCount(entries.length + ENTRY_BATCH_SIZE),
  };
}
