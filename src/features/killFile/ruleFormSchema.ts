import { z } from 'zod';
import type { KillFileCriteria } from '../../database/killFileMatching';
import { createTextCriteria } from './ruleCriteria';

const MIN_GROUP_COUNT = 2;
const MAX_GROUP_COUNT = 99;
const DEFAULT_GROUP_COUNT = 4;

const EMPTY_TEXT_MESSAGES = {
  sender: 'Enter a name, an address or an @domain.',
  subject: 'Enter the text to look for.',
};

const fieldsSchema = z.object({
  kind: z.enum(['sender', 'subject', 'thread', 'crosspost']),
  subscriptionId: z.number().nullable(),
  text: z.string().trim(),
  groupCount: z.string().trim(),
  /** The pattern of a thread rule, which the form does not edit. */
  messageId: z.string(),
});

export type RuleFormValues = z.infer<typeof fieldsSchema>;

function validateFields({ kind, text, groupCount }: RuleFormValues, context: z.RefinementCtx) {
  if (kind === 'crosspost') {
    const count = Number(groupCount);
    if (Number.isInteger(count) && count >= MIN_GROUP_COUNT && count <= MAX_GROUP_COUNT) return;
    const message = `Enter a number from ${MIN_GROUP_COUNT} to ${MAX_GROUP_COUNT}.`;
    context.addIssue({ code: 'custom', path: ['groupCount'], message });
  } else if (kind !== 'thread' && text === '') {
    context.addIssue({ code: 'custom', path: ['text'], message: EMPTY_TEXT_MESSAGES[kind] });
  }
}

function convertToCriteria(values: RuleFormValues): KillFileCriteria {
  const { kind, subscriptionId, text } = values;
  if (kind === 'thread') return { subscriptionId, kind, pattern: values.messageId, label: text };
  if (kind === 'crosspost') {
    const pattern = String(Number(values.groupCount));
    return { subscriptionId, kind, pattern, label: `Posted to ${pattern} or more groups` };
  }
  return createTextCriteria(kind, text, subscriptionId);
}

export const ruleFormSchema = fieldsSchema.superRefine(validateFields).transform(convertToCriteria);

export function getRuleFormValues(rule?: KillFileCriteria): RuleFormValues {
  const { kind = 'sender', subscriptionId = null, pattern = '', label = '' } = rule ?? {};
  return {
    kind,
    subscriptionId,
    text: kind === 'crosspost' ? '' : label,
    groupCount: kind === 'crosspost' ? pattern : String(DEFAULT_GROUP_COUNT),
    messageId: kind === 'thread' ? pattern : '',
  };
}
