import { useStore } from 'zustand';
import { createRequiredContext } from '../../contexts/createRequiredContext';
import type { ReaderState, ReaderStore } from './readerStore';

export const [ReaderContext, useReaderStore] = createRequiredContext<ReaderStore>('ReaderContext');

export function useReaderState<Value>(selectValue: (state: ReaderState) => Value): Value {
  return useStore(useReaderStore(), selectValue);
}
