import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { DraftContent } from '../../database/drafts';
import type { Server } from '../../database/servers';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import { useAppDispatch } from '../../store/hooks';
import { useShowDialog } from '../../ui/Dialog';
import { showToast } from '../../ui/Toast';
import { refreshDraftGroups, sendDraft } from '../drafts/draftActions';
import { useRunAction } from '../errors/useRunAction';
import { submitServerForm } from '../serverForm/serverFormActions';
import { applyValues, type ComposeValues } from './composeSchema';
import { listSendWarnings } from './listSendWarnings';
import type { Composition } from './startComposition';

export type SendState =
  { status: 'editing' | 'sending' | 'sent' } | { status: 'failed'; failure: Failure };

interface SendOptions {
  composition: Composition;
  server: Server;
  /** True when the form asks for the poster's name and address, which are then saved too. */
  hasPosterFields: boolean;
  isModerated: boolean;
}

export function useSendDraft({ composition, server, hasPosterFields, isModerated }: SendOptions) {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showDialog = useShowDialog();
  const navigation = useNavigation();
  const [sendState, setSendState] = useState<SendState>(
    composition.failure
      ? { status: 'failed', failure: composition.failure }
      : { status: 'editing' },
  );

  async function confirmWarnings(draft: DraftContent): Promise<boolean> {
    for (const warning of listSendWarnings(draft)) {
      if (!(await showDialog({ ...warning, choices: [{ label: 'Send anyway' }] }))) return false;
    }
    return true;
  }

  async function savePoster({ posterName, posterEmail }: ComposeValues): Promise<void> {
    const { id: serverId, isVerified } = server;
    const settings = { ...server, posterName, posterEmail };
    await dispatch(submitServerForm({ serverId, settings, password: null, isVerified }));
  }

  async function sendValues(values: ComposeValues): Promise<void> {
    const draft = applyValues(composition.draft, values);
    if (sendState.status === 'sent' || !(await confirmWarnings(draft))) return;
    Keyboard.dismiss();
    setSendState({ status: 'sending' });
    try {
      if (hasPosterFields) await savePoster(values);
      await dispatch(sendDraft(draft));
    } catch (error) {
      setSendState({ status: 'failed', failure: convertToFailure(error) });
      if (!navigation.isFocused()) {
        showToast({
          kind: 'error',
          title: 'Message not sent',
          message: 'It is saved under Drafts.',
        });
      }
      return;
    }
    setSendState({ status: 'sent' });
    showToast({
      title: 'Message sent',
      message: isModerated ? 'It appears after a moderator’s approval.' : undefined,
    });
    void runAction(refreshDraftGroups(draft));
  }

  return { sendState, sendValues };
}
