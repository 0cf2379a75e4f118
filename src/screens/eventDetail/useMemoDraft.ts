import { useEffect, useEffectEvent, useState } from 'react';
import { MAX_MEMO_LENGTH, type TaxEvent } from '../../domain/events/taxEvent';
import { countCharacters } from '../../domain/text';
import { useAppStore } from '../../hooks/useAppStore';
import { saveMemo } from '../../store/actions/eventActions';

export const MEMO_SAVE_DELAY_MS = 400;

interface MemoDraft {
  text: string;
  error: 'tooLong' | 'saveFailed' | null;
  setText(text: string): void;
  saveDraft(): void;
}

/** Saves the typed memo after a pause, and at once when the app leaves the foreground or the screen closes. */
export function useMemoDraft(
  event: TaxEvent,
  onSaveError: () => void,
): MemoDraft {
  const store = useAppStore();
  const { clock, lifecycle } = store.services;
  const [text, setText] = useState(event.memo);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isTooLong = countCharacters(text) > MAX_MEMO_LENGTH;
  const isSaved = text === event.memo;

  async function saveDraft() {
    if (isSaved || isTooLong) {
      return;
    }
    try {
      await saveMemo(store, event, text);
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
      onSaveError();
    }
  }

  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(
    () =>
      isSaved
        ? undefined
        : clock.setTimer(() => saveLatestDraft(), MEMO_SAVE_DELAY_MS),
    [clock, text, isSaved],
  );
  useEffect(() => {
    const removeListener = lifecycle.addBackgroundListener(() =>
      saveLatestDraft(),
    );
    return () => {
      removeListener();
      saveLatestDraft();
    };
  }, [lifecycle]);

  const saveError = hasSaveFailed && !isSaved ? 'saveFailed' : null;
  return { text, error: isTooLong ? 'tooLong' : saveError, setText, saveDraft };
}
