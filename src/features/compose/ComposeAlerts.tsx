import { ArrowBendDownRightIcon } from 'phosphor-react-native/src/icons/ArrowBendDownRight';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { QuotesIcon } from 'phosphor-react-native/src/icons/Quotes';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { Server } from '../../database/servers';
import { POSTER_KEYWORD } from '../../mime/conventions';
import type { Failure } from '../../primitives/AppError';
import { InlineAlert } from '../../ui/InlineAlert';
import { getFailurePresentation } from '../errors/getFailurePresentation';
import { useRunAction } from '../errors/useRunAction';
import { describeSendFailure } from './describeSendFailure';
import { PinnedAlert } from './PinnedAlert';
import { replyByEmail } from './replyActions';
import type { ReplyParent } from './startComposition';
import type { ImageRefusal } from './useDraftImage';
import type { SendState } from './useSendDraft';

function SendFailureAlert({ failure, serverId }: { failure: Failure; serverId: string }) {
  const message = describeSendFailure(failure);
  return <PinnedAlert {...getFailurePresentation({ failure, serverId, message })} tone="red" />;
}

export function SendAlert({ sendState, server }: { sendState: SendState; server: Server }) {
  if (sendState.status === 'failed') {
    return <SendFailureAlert failure={sendState.failure} serverId={server.id} />;
  }
  if (sendState.status !== 'editing') {
    return (
      <PinnedAlert
        tone="violet"
        icon={PaperPlaneTiltIcon}
        title="Sending…"
        message={`Posting through ${server.name}.`}
      />
    );
  }
  if (server.isPostingAllowed) return null;
  return (
    <SendFailureAlert failure={{ code: 'postingNotAllowed', detail: '' }} serverId={server.id} />
  );
}

const IMAGE_REFUSAL_TEXTS: Record<ImageRefusal, { title: string; message: string }> = {
  denied: {
    title: 'No access to your photos',
    message: 'Allow it in Settings, or send without a picture.',
  },
  tooLarge: {
    title: 'Picture too large',
    message: 'It is over 2 MB even after compression. Choose another.',
  },
  unreadable: { title: 'Cannot read this picture', message: 'Choose another one.' },
};

export function ImageRefusalAlert({ refusal }: { refusal: ImageRefusal }) {
  const { sharing } = useAdapters();
  const settingsAction = { label: 'Open settings', onPress: sharing.openSystemSettings };
  return (
    <PinnedAlert
      tone="amber"
      icon={ImageBrokenIcon}
      {...IMAGE_REFUSAL_TEXTS[refusal]}
      action={refusal === 'denied' ? settingsAction : undefined}
    />
  );
}

/** Says where the parent directs replies, or that it could not be loaded. */
export function ParentAlert({ parent: { header, isLoaded, followupTo } }: { parent: ReplyParent }) {
  const runAction = useRunAction();
  if (!isLoaded) {
    return (
      <InlineAlert
        tone="amber"
        icon={QuotesIcon}
        title="Nothing to quote"
        message="The original message could not be loaded. You can still reply."
      />
    );
  }
  if (followupTo.includes(POSTER_KEYWORD)) {
    return (
      <InlineAlert
        tone="amber"
        icon={EnvelopeSimpleIcon}
        title="The author asks for replies by e-mail"
        action={{ label: 'Reply by e-mail', onPress: () => runAction(replyByEmail(header)) }}
      />
    );
  }
  if (followupTo.length === 0) return null;
  return (
    <InlineAlert
      tone="blue"
      icon={ArrowBendDownRightIcon}
      title={`Replies go to ${followupTo.join(', ')}`}
      message="The author asked for this."
    />
  );
}

export function ModerationAlert({ groupNames }: { groupNames: string[] }) {
  return (
    <InlineAlert
      tone="blue"
      icon={ShieldCheckIcon}
      title={`${groupNames.join(', ')} ${groupNames.length === 1 ? 'is' : 'are'} moderated`}
      message="Your message appears after approval."
    />
  );
}
