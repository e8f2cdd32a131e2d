import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ConnectionReport } from '../../sync/testConnection';
import { InlineAlert } from '../../ui/InlineAlert';
import { ProgressCard } from '../../ui/ProgressCard';
import { Toolbar } from '../../ui/Screen';
import { FailureAlert } from '../errors/FailureAlert';
import type { TestState } from './useServerForm';

function describeReport({ isEncrypted, isAuthenticated, isPostingAllowed }: ConnectionReport) {
  return [
    isEncrypted ? 'Encrypted' : 'Not encrypted',
    ...(isAuthenticated ? ['logged in'] : []),
    isPostingAllowed ? 'posting allowed' : 'read only',
  ].join(', ');
}

export function TestResult({ testState }: { testState: TestState }) {
  if (testState.status === 'untested') return null;
  return (
    <Toolbar>
      {testState.status === 'testing' && <ProgressCard label="Connecting…" />}
      {testState.status === 'failed' && <FailureAlert failure={testState.failure} />}
      {testState.status === 'connected' && (
        <InlineAlert
          tone="green"
          icon={CheckCircleIcon}
          title="Connected"
          message={describeReport(testState.report)}
        />
      )}
    </Toolbar>
  );
}
