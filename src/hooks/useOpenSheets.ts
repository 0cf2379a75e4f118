import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

/** The `onClose` of each mounted sheet, oldest first. Modals belong to the window, so there is one list. */
const useCloseHandlers = create<(() => void)[]>(() => []);

/** Counts the calling sheet as open for as long as it is mounted. */
export function useRegisterSheet(onClose: () => void): void {
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const handler = () => closeSheet();
    useCloseHandlers.setState(handlers => [...handlers, handler], true);
    return () =>
      useCloseHandlers.setState(
        handlers => handlers.filter(other => other !== handler),
        true,
      );
  }, []);
}

export function useHasOpenSheet(): boolean {
  return useCloseHandlers(handlers => handlers.length > 0);
}

/** Does what a press on each backdrop does, so a sheet with unsaved input can ask first and stay open. */
export function closeOpenSheets(): void {
  useCloseHandlers.getState().forEach(closeSheet => closeSheet());
}
