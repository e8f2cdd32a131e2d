import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import type { DraftContent } from '../../database/drafts';
import { RowCard } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ComposeInput } from './ComposeInput';
import type { ComposeValues } from './composeSchema';
import { GroupsField } from './GroupsField';
import { HeaderRow } from './HeaderRow';

const ADDRESS_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface TextRowProps extends ComponentProps<typeof ComposeInput> {
  name: 'posterName' | 'posterEmail' | 'subject' | 'replyTo';
  label: string;
  trailing?: ReactNode;
}

function TextRow({ name, label, trailing, ...inputProps }: TextRowProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ComposeValues, typeof name>({ name });
  return (
    <HeaderRow label={label} errorMessage={fieldState.error?.message} trailing={trailing}>
      <ComposeInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        {...inputProps}
      />
    </HeaderRow>
  );
}

export function PosterFields() {
  return (
    <RowCard>
      <TextRow
        name="posterName"
        label="Your name"
        placeholder="Shown on your posts"
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextRow
        name="posterEmail"
        label="Your address"
        placeholder="Anyone can see it"
        {...ADDRESS_INPUT_PROPS}
      />
    </RowCard>
  );
}

export function HeaderFields({ draft }: { draft: DraftContent }) {
  const { setFocus } = useFormContext<ComposeValues>();
  const { errors } = useFormState<ComposeValues>({ name: ['followupTo', 'replyTo'] });
  const [isMoreOpen, setIsMoreOpen] = useState(draft.followupTo.length > 0 || draft.replyTo !== '');
  const isExpanded = isMoreOpen || Boolean(errors.followupTo ?? errors.replyTo);
  return (
    <RowCard>
      <GroupsField
        name="groups"
        label="Groups"
        placeholder="Group name"
        serverId={draft.serverId}
      />
      <TextRow
        name="subject"
        label="Subject"
        font="medium"
        autoFocus={draft.subject === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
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
      {isExpanded && (
        <GroupsField
          name="followupTo"
          label="Followup-To"
          placeholder="Group for replies"
          serverId={draft.serverId}
        />
      )}
      {isExpanded && (
        <TextRow
          name="replyTo"
          label="Reply-To"
          placeholder="Address for e-mail replies"
          {...ADDRESS_INPUT_PROPS}
        />
      )}
    </RowCard>
  );
}
