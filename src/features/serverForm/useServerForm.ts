import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Server } from '../../database/servers';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import { useAppDispatch } from '../../store/hooks';
import type { ConnectionReport } from '../../sync/testConnection';
import { useShowDialog } from '../../ui/Dialog';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunAction } from '../errors/useRunAction';
import { parseHostInput } from './parseHostInput';
import { submitServerForm, testServerForm } from './serverFormActions';
import {
  createServerFormSchema,
  getInitialValues,
  type ServerFormResult,
  type ServerFormValues,
} from './serverFormSchema';

export type TestState =
  | { status: 'untested' }
  | { status: 'testing' }
  | { status: 'connected'; report: ConnectionReport }
  | { status: 'failed'; failure: Failure };

/** Returns a key that changes whenever a test result stops applying to the form. */
function getConnectionKey(values: Partial<ServerFormValues>): string {
  const { host = '', port, useTls, requiresLogin, username, password } = values;
  return JSON.stringify([parseHostInput(host), port, useTls, requiresLogin, username, password]);
}

function sendsPlainPassword({ requiresLogin, useTls }: Pick<Server, 'requiresLogin' | 'useTls'>) {
  return requiresLogin && !useTls;
}

export function useServerForm(savedServer?: Server) {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showDialog = useShowDialog();
  const defaultValues = getInitialValues(savedServer);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createServerFormSchema(savedServer)),
  });
  const connectionKey = useWatch({ control: form.control, compute: getConnectionKey });
  const [testStates, setTestStates] = useState<Record<string, TestState>>({});
  const [isSaved, setIsSaved] = useState(false);
  const [approvedPlainHost, setApprovedPlainHost] = useState(
    savedServer && sendsPlainPassword(savedServer) ? savedServer.host : null,
  );
  const testState: TestState = testStates[connectionKey] ?? { status: 'untested' };

  function setTestState(state: TestState) {
    setTestStates((states) => ({ ...states, [connectionKey]: state }));
  }

  async function confirmPlainPassword({ settings }: ServerFormResult): Promise<boolean> {
    if (!sendsPlainPassword(settings) || settings.host === approvedPlainHost) return true;
    const choice = await showDialog({
      title: 'Send your password unencrypted?',
      message: `With TLS off, anyone on the network between you and ${settings.host} can read it.`,
      choices: [{ label: 'Send unencrypted', variant: 'danger' }],
    });
    if (choice) setApprovedPlainHost(settings.host);
    return choice !== null;
  }

  async function testServer(result: ServerFormResult) {
    if (!(await confirmPlainPassword(result))) return;
    Keyboard.dismiss();
    setTestState({ status: 'testing' });
    try {
      setTestState({
        status: 'connected',
        report: await dispatch(testServerForm(result, savedServer)),
      });
    } catch (error) {
      setTestState({ status: 'failed', failure: convertToFailure(error) });
    }
  }

  async function saveServer(result: ServerFormResult) {
    if (!(await confirmPlainPassword(result))) return;
    const isStillVerified =
      savedServer?.isVerified === true &&
      testState.status !== 'failed' &&
      connectionKey === getConnectionKey(defaultValues);
    const isVerified = testState.status === 'connected' || isStillVerified;
    const server = await runAction(
      submitServerForm({ ...result, serverId: savedServer?.id, isVerified }),
    );
    setIsSaved(server !== undefined);
  }

  const [submitForm] = useSingleFlight(form.handleSubmit(saveServer));
  return {
    form,
    testState,
    isSaved,
    testServer: form.handleSubmit(testServer),
    saveServer: submitForm,
  };
}
