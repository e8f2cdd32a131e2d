import { useController, useFormContext } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { FieldGroup } from '../../ui/FieldGroup';
import { FormTextField } from '../../ui/FormTextField';
import { ListRowContent } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { RuleFormValues } from './ruleFormSchema';
import { RULE_KINDS } from './ruleLabels';

const PATTERN_FIELDS = {
  sender: {
    name: 'text',
    label: 'Name or address',
    hint: 'A name, a whole address, or @example.org for everyone there.',
    inputMode: 'email',
  },
  subject: {
    name: 'text',
    label: 'Subject contains',
    hint: 'Capital letters make no difference.',
  },
  crosspost: {
    name: 'groupCount',
    label: 'Number of groups',
    hint: 'Hides messages posted to at least this many of the server’s groups.',
    inputMode: 'numeric',
  },
} as const;

const KIND_OPTIONS = (['sender', 'subject', 'crosspost'] as const).map((value) => ({
  value,
  label: RULE_KINDS[value].name,
}));

export function RulePatternSection() {
  const { clearErrors, getValues } = useFormContext<RuleFormValues>();
  const { field: kind } = useController<RuleFormValues, 'kind'>({ name: 'kind' });

  if (kind.value === 'thread') {
    return (
      <Section label="Thread">
        <Card>
          <ListRowContent title={getValues('text')} subtitle="Later replies are hidden too" />
        </Card>
      </Section>
    );
  }
  return (
    <Section label="Mute by">
      <Card>
        <FieldGroup>
          <SegmentedControl
            label="Mute by"
            options={KIND_OPTIONS}
            value={kind.value}
            onChange={(value) => {
              kind.onChange(value);
              clearErrors();
            }}
          />
          <FormTextField<RuleFormValues>
            key={kind.value}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            {...PATTERN_FIELDS[kind.value]}
          />
        </FieldGroup>
      </Card>
    </Section>
  );
}
