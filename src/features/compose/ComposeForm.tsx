import { zodResolver } from '@hookform/resolvers/zod';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Server } from '../../database/servers';
import { Button } from '../../ui/Button';
import { playLightHaptic } from '../../ui/haptics';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { GUTTER } from '../../ui/tokens';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useListModeratedGroupsQuery } from '../drafts/draftsApi';
import { BodyField } from './BodyField';
import { ImageRefusalAlert, ModerationAlert, ParentAlert, SendAlert } from './ComposeAlerts';
import { IsReadOnlyContext } from './ComposeInput';
import { applyValues, composeSchema, convertToValues, hasValidPoster } from './composeSchema';
import { parseGroupList } from './groupList';
import { HeaderFields, PosterFields } from './HeaderFields';
import { IMAGE_BAR_HEIGHT, ImageBar } from './ImageBar';
import type { Composition } from './startComposition';
import { useAutosave } from './useAutosave';
import { useDraftImage } from './useDraftImage';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useSendDraft } from './useSendDraft';

export function ComposeForm({ composition, server }: { composition: Composition; server: Server }) {
  const { draft, parent } = composition;
  const [hasPosterFields] = useState(() => !hasValidPoster(server));
  const form = useForm({
    defaultValues: convertToValues(draft, server),
    resolver: zodResolver(composeSchema),
  });
  const groups = parseGroupList(useWatch({ control: form.control, name: 'groups' }));
  const { data: moderatedGroups = [] } = useListModeratedGroupsQuery({
    serverId: server.id,
    groups,
  });
  const isModerated = moderatedGroups.length > 0;
  const imageControl = useDraftImage(form.control, draft);
  const { isStored } = useAutosave(form, composition);
  const { sendState, sendValues } = useSendDraft({
    composition,
    server,
    hasPosterFields,
    isModerated,
  });
  const [submitForm] = useSingleFlight(() => {
    imageControl.clearRefusal();
    return form.handleSubmit((values) => {
      Keyboard.dismiss();
      return sendValues(values);
    })();
  });
  const { status } = sendState;
  const isReadOnly = status === 'sending' || status === 'sent';
  const hasUnsentText = status === 'failed' || (status === 'editing' && isStored);

  useLeaveConfirmation(hasUnsentText, () => applyValues(draft, form.getValues()));

  useEffect(() => {
    if (status !== 'sent') return;
    playLightHaptic();
    navigateBack();
  }, [status]);

  return (
    <Screen>
      <ScreenHeader
        variant="form"
        title={draft.references.length > 0 ? 'Reply' : 'New message'}
        subtitle={hasPosterFields ? server.name : `${server.posterName} <${server.posterEmail}>`}
      >
        <Button
          label="Send"
          icon={PaperPlaneTiltIcon}
          isBusy={isReadOnly}
          isDisabled={imageControl.isPicking}
          onPress={submitForm}
        />
      </ScreenHeader>
      <SendAlert sendState={sendState} server={server} />
      {imageControl.refusal && <ImageRefusalAlert refusal={imageControl.refusal} />}
      <KeyboardAwareScrollView
        bottomOffset={IMAGE_BAR_HEIGHT + GUTTER}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {parent && <ParentAlert parent={parent} />}
        {isModerated && <ModerationAlert groupNames={moderatedGroups} />}
        <FormProvider {...form}>
          <IsReadOnlyContext value={isReadOnly}>
            {hasPosterFields && <PosterFields />}
            <HeaderFields draft={draft} />
            <BodyField autoFocus={parent !== undefined} />
          </IsReadOnlyContext>
        </FormProvider>
      </KeyboardAwareScrollView>
      <ImageBar control={imageControl} isDisabled={isReadOnly} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
