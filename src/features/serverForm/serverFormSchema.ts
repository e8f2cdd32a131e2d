import { z } from 'zod';
import type { Server, ServerSettings } from '../../database/servers';
import { isValidPort, parseHostInput, PLAIN_PORT, TLS_PORT } from './parseHostInput';

const MIN_FETCH = 50;
const MAX_FETCH = 5000;

export const singleLineText = z.string().regex(/^[^\0\r\n]*$/, 'Remove the line break.');

/** An ASCII addr-spec. Munged addresses such as name@example.invalid are valid. */
export const EMAIL_ADDRESS = /^[\w!#$%&'*+/=?^`{|}~.-]+@[a-z0-9-]+(?:\.[a-z0-9-]+)+$/i;

// Accepts the digit separators that people type: "1,000", "1.000" and "1 000".
const wholeNumber = z
  .string()
  .transform((text) => Number(text.trim().replace(/[,. ](?=\d{3}$)/, '')));

const fieldsSchema = z.object({
  name: z.string().trim().pipe(singleLineText),
  host: z.string().transform((text, context) => {
    const hostInput = parseHostInput(text);
    if (!hostInput) context.addIssue('Enter a host such as news.example.org.');
    return hostInput ?? z.NEVER;
  }),
  port: wholeNumber.refine(isValidPort, 'From 1 to 65535.'),
  useTls: z.boolean(),
  requiresLogin: z.boolean(),
  username: z.string().trim().pipe(singleLineText),
  password: singleLineText,
  posterName: z.string().trim().pipe(singleLineText),
  posterEmail: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || EMAIL_ADDRESS.test(text),
      'Enter an address such as you@example.org.',
    ),
  signature: z.string().transform((text) => text.trimEnd()),
  defaultCharset: z.string(),
  maxFetch: wholeNumber.refine(
    (count) => Number.isInteger(count) && count >= MIN_FETCH && count <= MAX_FETCH,
    `Enter a number from ${MIN_FETCH} to ${MAX_FETCH}.`,
  ),
});

export type ServerFormValues = z.input<typeof fieldsSchema>;

export interface ServerFormResult {
  settings: ServerSettings;
  /** Null keeps the stored password. */
  password: string | null;
}

function convertToResult({
  host,
  password,
  ...fields
}: z.output<typeof fieldsSchema>): ServerFormResult {
  const schemePort = host.hasTlsScheme && fields.port === PLAIN_PORT ? TLS_PORT : fields.port;
  return {
    settings: {
      ...fields,
      name: fields.name || host.host,
      host: host.host,
      port: host.port ?? schemePort,
      useTls: fields.useTls || host.hasTlsScheme,
    },
    password: fields.requiresLogin && password !== '' ? password : null,
  };
}

/** A stored password is never sent to a host other than the one in `savedServer`. */
export function createServerFormSchema(savedServer?: Server) {
  return fieldsSchema
    .refine(({ requiresLogin, username }) => !requiresLogin || username !== '', {
      path: ['username'],
      message: 'Enter your username.',
    })
    .refine(
      ({ requiresLogin, password, host }) =>
        !requiresLogin ||
        password !== '' ||
        (savedServer?.requiresLogin && savedServer.host === host.host),
      {
        path: ['password'],
        message: savedServer?.requiresLogin
          ? 'The host changed. Enter your password again.'
          : 'Enter your password.',
      },
    )
    .transform(convertToResult);
}

export function getInitialValues(server?: Server): ServerFormValues {
  return {
    name: server?.name ?? '',
    host: server?.host ?? '',
    port: String(server?.port ?? TLS_PORT),
    useTls: server?.useTls ?? true,
    requiresLogin: server?.requiresLogin ?? false,
    username: server?.username ?? '',
    password: '',
    posterName: server?.posterName ?? '',
    posterEmail: server?.posterEmail ?? '',
    signature: server?.signature ?? '',
    defaultCharset: server?.defaultCharset ?? 'utf-8',
    maxFetch: String(server?.maxFetch ?? 500),
  };
}
