import { z } from 'zod';
import type { DraftContent, DraftImage } from '../../database/drafts';
import type { Server } from '../../database/servers';
import { POSTER_KEYWORD } from '../../mime/conventions';
import { removeSignature } from '../articleBody/signature';
import { EMAIL_ADDRESS, singleLineText } from '../serverForm/serverFormSchema';
import { formatGroupList, parseGroupList } from './groupList';

const MAX_SUBJECT_LENGTH = 250;
const ADDRESS_MESSAGE = 'Enter an address such as you@example.org.';

const posterSchema = z.object({
  posterName: z.string().trim().min(1, 'Enter your name.').pipe(singleLineText),
  posterEmail: z.string().trim().regex(EMAIL_ADDRESS, ADDRESS_MESSAGE),
});

export const composeSchema = posterSchema.extend({
  groups: singleLineText.refine((text) => parseGroupList(text).length > 0, 'Add a group.'),
  followupTo: singleLineText.refine((text) => {
    const names = parseGroupList(text);
    return names.length === 1 || !names.includes(POSTER_KEYWORD);
  }, 'Enter either groups or “poster”.'),
  replyTo: z
    .string()
    .trim()
    .refine((text) => text === '' || EMAIL_ADDRESS.test(text), ADDRESS_MESSAGE),
  subject: z
    .string()
    .trim()
    .min(1, 'Enter a subject.')
    .refine(
      (text) => [...text].length <= MAX_SUBJECT_LENGTH,
      `Shorten the subject to ${MAX_SUBJECT_LENGTH} characters.`,
    ),
  body: z
    .string()
    .regex(/\S/, 'Write a message.')
    .refine((text) => removeSignature(text).trim() !== '', 'Write a message above the signature.'),
  image: z.custom<DraftImage | null>(),
});

export type ComposeValues = z.infer<typeof composeSchema>;

export function hasValidPoster(server: Server): boolean {
  return posterSchema.safeParse(server).success;
}

export function convertToValues(draft: DraftContent, server: Server): ComposeValues {
  return {
    posterName: server.posterName,
    posterEmail: server.posterEmail,
    groups: formatGroupList(draft.groups),
    followupTo: formatGroupList(draft.followupTo),
    replyTo: draft.replyTo,
    subject: draft.subject,
    body: draft.body,
    image: draft.image,
  };
}

/** `values` need not be valid: a draft is saved as it is typed. */
export function applyValues(draft: DraftContent, values: ComposeValues): DraftContent {
  return {
    ...draft,
    groups: parseGroupList(values.groups),
    followupTo: parseGroupList(values.followupTo),
    replyTo: values.replyTo,
    subject: values.subject,
    body: values.body,
    image: values.image,
  };
}
