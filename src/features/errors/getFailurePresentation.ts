import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { openServerForm } from '../shell/routes';
import { describeFailure, type FailureDescription, type QueryError } from './describeFailure';

export interface FailureProps {
  failure: QueryError;
  /** Replaces the standard explanation. */
  message?: string;
  /** Offers Edit server when the server's settings are the likely cause. */
  serverId?: string;
  /** Offers Try again when a retry can succeed. */
  onRetry?(): void;
}

const WARNING_CODES = ['offline', 'noSuchGroup', 'noSuchArticle', 'recordNotFound'];

function getAction({ remedy }: FailureDescription, { serverId, onRetry }: FailureProps) {
  if (remedy === 'editServer' && serverId) {
    return { label: 'Edit server', onPress: () => openServerForm(serverId) };
  }
  return remedy === 'retry' && onRetry ? { label: 'Try again', onPress: onRetry } : undefined;
}

/** Returns the icon, tone, texts and next step with which a failure is shown. */
export function getFailurePresentation(props: FailureProps) {
  const description = describeFailure(props.failure);
  const code = props.failure.code ?? 'unknown';
  return {
    icon: code === 'offline' ? CloudSlashIcon : WarningIcon,
    tone: WARNING_CODES.includes(code) ? ('amber' as const) : ('red' as const),
    title: description.title,
    message: props.message ?? description.message,
    action: getAction(description, props),
  };
}
