import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Server } from '../../database/servers';
import { decodeText } from '../../mime/charset';
import { MAX_NEWSRC_BYTES } from '../../primitives/limits';
import { RowCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { formatByteCount, formatNumber } from '../../ui/format';
import { ListRowContent } from '../../ui/ListRow';
import { useContentPadding } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import type { RejectedNewsrc } from './newsrcActions';

const MAX_EXCERPT_LENGTH = 60;
// UTF-16 text and binary files contain these bytes.
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1f]/;

function describeInvalidLine(line: string, charset: string): string {
  const excerpt = line.slice(0, MAX_EXCERPT_LENGTH);
  if (CONTROL_CHARACTER.test(excerpt)) {
    return 'It is not plain text. If this is your .newsrc, save it as UTF-8 and choose it again.';
  }
  const ellipsis = line.length > excerpt.length ? '…' : '';
  return `It says “${decodeText(excerpt, charset)}${ellipsis}”. A .newsrc line looks like “comp.lang.c: 1-40,42”.`;
}

function describeRejection(file: RejectedNewsrc, charset: string) {
  switch (file.status) {
    case 'tooLarge':
      return {
        title: 'File too large',
        message: `${file.fileName} is over the ${formatByteCount(MAX_NEWSRC_BYTES)} that a .newsrc can have.`,
      };
    case 'tooManyEntries':
      return {
        title: 'File too large',
        message: `${file.fileName} has too many groups or read ranges. Remove the groups that you do not read.`,
      };
    case 'empty':
      return { title: 'No groups to import', message: `${file.fileName} subscribes to no group.` };
    case 'invalid':
      return {
        title: `Cannot read line ${formatNumber(file.lineNumber)} of ${file.fileName}`,
        message: describeInvalidLine(file.line, charset),
      };
  }
}

interface NewsrcPromptProps {
  server: Server;
  rejectedFile?: RejectedNewsrc;
  /** The button that opens the file picker. */
  children: ReactNode;
}

/** Asks for a file, and says why the previous one cannot be imported. */
export function NewsrcPrompt({ server, rejectedFile, children }: NewsrcPromptProps) {
  const contentPadding = useContentPadding();
  return (
    <ScrollView contentContainerStyle={contentPadding}>
      {rejectedFile ? (
        <EmptyState
          isCompact
          icon={WarningIcon}
          tone="amber"
          {...describeRejection(rejectedFile, server.defaultCharset)}
        >
          {children}
        </EmptyState>
      ) : (
        <EmptyState
          isCompact
          icon={FileArrowDownIcon}
          title="Bring your groups with you"
          message="A .newsrc file lists your groups and what you have read. You see what it adds before anything changes."
        >
          {children}
        </EmptyState>
      )}
      <Section label="Where to find it">
        <RowCard>
          <ListRowContent title="tin and Gnus" subtitle=".newsrc in your home folder" />
          <ListRowContent title="slrn" subtitle=".jnewsrc in your home folder" />
          <ListRowContent title="Thunderbird" subtitle="In the News folder of your profile" />
        </RowCard>
      </Section>
    </ScrollView>
  );
}
