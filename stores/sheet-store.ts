import { create } from 'zustand';

/** The ids of the open sheets, the top one last. Screen readers reach only that one. */
export const useSheetStore = create<{ open: string[] }>(() => ({ open: [] }));

/** Returns the function that takes it off again. */
export function stackSheet(id: string): () => void {
  useSheetStore.setState(({ open }) => ({ open: [...open, id] }));
  return () =>
    useSheetStore.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
}
