import { useState } from 'react';
import { useController } from 'react-hook-form';
import { RowCard } from '../../ui/Card';
import { FieldGroup } from '../../ui/FieldGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { getCharsetLabel } from '../charset/charsetChoices';
import { CharsetSheet } from '../charset/CharsetSheet';
import { ServerField } from './ServerField';
import type { ServerFormValues } from './serverFormSchema';

export function ReadingSection() {
  const { field: charset } = useController<ServerFormValues, 'defaultCharset'>({
    name: 'defaultCharset',
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section label="Reading">
      <RowCard>
        <ListRow
          title="Default character set"
          subtitle={getCharsetLabel(charset.value)}
          onPress={() => setIsSheetOpen(true)}
        />
        <FieldGroup>
          <ServerField
            name="maxFetch"
            label="Headers per fetch"
            hint="The most messages that one refresh lists in each group, from 50 to 5000."
            inputMode="numeric"
          />
        </FieldGroup>
      </RowCard>
      {isSheetOpen && (
        <CharsetSheet
          subtitle="For messages that do not name their own"
          selectedCharset={charset.value}
          onSelect={charset.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
