import { skipToken } from '@reduxjs/toolkit/query';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useWatch } from 'react-hook-form';
import { RowCard } from '../../ui/Card';
import { formatCount, joinDetails } from '../../ui/format';
import { InlineAlert } from '../../ui/InlineAlert';
import { ListRowContent } from '../../ui/ListRow';
import { useDebouncedValue } from '../../ui/useDebouncedValue';
import { FailureAlert } from '../errors/FailureAlert';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { usePreviewKillFileRuleQuery } from './killFileApi';
import { ruleFormSchema, type RuleFormValues } from './ruleFormSchema';

// A preview scans every stored header, so it does not run on each keystroke.
const PREVIEW_DEBOUNCE_MS = 200;

/** The count and the newest of the stored articles that the form's rule matches. */
export function RulePreview() {
  const values = useDebouncedValue(useWatch<RuleFormValues>(), PREVIEW_DEBOUNCE_MS);
  const criteria = ruleFormSchema.safeParse(values).data;
  const { data: preview, error } = usePreviewKillFileRuleQuery(criteria ?? skipToken);

  if (error) return <FailureAlert failure={error} />;
  if (!criteria || !preview) return null;
  const hasMatches = preview.articleCount > 0;
  const countLabel = hasMatches ? formatCount(preview.articleCount, 'message') : 'no messages';
  return (
    <>
      <InlineAlert
        tone={hasMatches ? 'violet' : 'muted'}
        icon={SpeakerSlashIcon}
        title={`Hides ${countLabel} on this phone`}
        message="New ones that match are hidden as they arrive."
      />
      {hasMatches && (
        <RowCard>
          {preview.newestHeaders.map((header) => (
            <ListRowContent
              key={header.id}
              title={getSubjectLabel(header)}
              subtitle={joinDetails(getSenderLabel(header), header.groupName)}
              maxLineCount={1}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
