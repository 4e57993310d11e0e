import { createContext, useContext } from 'react';
import type { Stores } from '../store';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside StoresContext');
  }
  return stores;
}
