import { create } from "zustand";

/** The switcher's "+", the empty state and an empty launch all open the same sheet. */
export const useNewGroupSheetStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export const openNewGroupSheet = (): void => useNewGroupSheetStore.setState({ isOpen: true });

export const closeNewGroupSheet = (): void => useNewGroupSheetStore.setState({ isOpen: false });
