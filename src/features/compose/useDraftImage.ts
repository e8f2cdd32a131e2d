import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { deleteDraftImage, pickDraftImage, type DraftKey } from '../../sync/draftImage';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunAction } from '../errors/useRunAction';
import type { ComposeValues } from './composeSchema';

export type ImageRefusal = 'denied' | 'tooLarge' | 'unreadable';

export function useDraftImage(control: Control<ComposeValues>, draft: DraftKey) {
  const runAction = useRunAction();
  const { field } = useController({ control, name: 'image' });
  const [refusal, setRefusal] = useState<ImageRefusal | null>(null);
  const clearRefusal = () => setRefusal(null);

  // Android may destroy the activity behind the picker; useAutosave has stored the text by then.
  const [pickImage, isPicking] = useSingleFlight(async () => {
    Keyboard.dismiss();
    clearRefusal();
    const result = await runAction((_dispatch, _getState, { adapters }) =>
      pickDraftImage(adapters, draft),
    );
    if (!result || result.status === 'cancelled') return;
    if (result.status === 'stored') field.onChange(result.image);
    else setRefusal(result.status);
  });

  async function removeImage() {
    field.onChange(null);
    await runAction((_dispatch, _getState, { adapters }) => deleteDraftImage(adapters, draft));
  }

  return { image: field.value, refusal, isPicking, pickImage, removeImage, clearRefusal };
}

export type DraftImageControl = ReturnType<typeof useDraftImage>;
