import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import type { DraftContent } from '../../database/drafts';
import { RowCard } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import type { ComposeValues } from './composeSchema';
import { GroupsField } from './GroupsField';
import { TextRow } from './TextRow';

const ADDRESS_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function PosterFields() {
  return (
    <RowCard>
      <TextRow
        name="posterName"
        nextName="posterEmail"
        label="Your name"
        hasWideLabel
        placeholder="Shown on your posts"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <TextRow
        name="posterEmail"
        nextName="subject"
        label="Your address"
        hasWideLabel
        placeholder="Anyone can see it"
        {...ADDRESS_INPUT_PROPS}
      />
    </RowCard>
  );
}

export function HeaderFields({ draft }: { draft: DraftContent }) {
  const { errors } = useFormState<ComposeValues>({ name: ['followupTo', 'replyTo'] });
  const [isMoreOpen, setIsMoreOpen] = useState(draft.followupTo.length > 0 || draft.replyTo !== '');
  const isExpanded = isMoreOpen || Boolean(errors.followupTo ?? errors.replyTo);
  return (
    <>
      <RowCard>
        <GroupsField
          name="groups"
          label="Groups"
          placeholder="Group name"
          serverId={draft.serverId}
        />
        <TextRow
          name="subject"
          nextName="body"
          label="Subject"
          placeholder="What is it about?"
          font="medium"
          autoFocus={draft.subject === ''}
          trailing={
            <IconButton
              label={isExpanded ? 'Less' : 'More'}
              icon={isExpanded ? CaretUpIcon : CaretDownIcon}
              variant="plain"
              color="muted"
              onPress={() => setIsMoreOpen(!isExpanded)}
            />
          }
        />
      </RowCard>
      {isExpanded && (
        <RowCard>
          <GroupsField
            name="followupTo"
            label="Followup-To"
            hasWideLabel
            placeholder="Group for replies"
            serverId={draft.serverId}
          />
          <TextRow
            name="replyTo"
            nextName="body"
            label="Reply-To"
            hasWideLabel
            placeholder="E-mail address"
            {...ADDRESS_INPUT_PROPS}
          />
        </RowCard>
      )}
    </>
  );
}
