import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { invalidateTags } from '../../store/baseApi';
import { useAppDispatch } from '../../store/hooks';
import { saveDraft } from '../drafts/draftActions';
import { useRunAction } from '../errors/useRunAction';
import { applyValues, type ComposeValues } from './composeSchema';
import type { Composition } from './startComposition';

/** Stores every change at once: a debounce timer does not fire once the app is suspended. */
export function useAutosave({ subscribe }: UseFormReturn<ComposeValues>, composition: Composition) {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [isStored, setIsStored] = useState(composition.isStored);

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        setIsStored(true);
        void runAction(saveDraft(applyValues(composition.draft, values)));
      },
    });
    return () => {
      unsubscribe();
      dispatch(invalidateTags(['Draft']));
    };
  }, [subscribe, composition, dispatch, runAction]);

  return { isStored };
}
