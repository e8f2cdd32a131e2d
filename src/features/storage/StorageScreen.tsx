import { RowCard } from '../../ui/Card';
import { ProgressCard } from '../../ui/ProgressCard';
import { RadioRow } from '../../ui/RadioRow';
import { Screen, Toolbar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { FailureAlert } from '../errors/FailureAlert';
import { SectionNote, SectionScrollView } from '../settings/SectionScrollView';
import { useSetting } from '../settings/useSetting';
import { RETENTION_CHOICES } from './retentionChoices';
import { useGetStorageUsageQuery } from './storageApi';
import { UsageCard } from './UsageCard';
import { useChooseRetention } from './useChooseRetention';

export function StorageScreen() {
  const { data: usage, error, refetch } = useGetStorageUsageQuery();
  const [retentionDays, setRetentionDays] = useSetting('retentionDays');
  const { chooseRetention, isRemoving } = useChooseRetention();
  return (
    <Screen>
      <ScreenHeader title="Storage" />
      {isRemoving && (
        <Toolbar>
          <ProgressCard label="Removing messages…" />
        </Toolbar>
      )}
      <SectionScrollView>
        <Section label="Space used">
          {error ? <FailureAlert failure={error} onRetry={refetch} /> : <UsageCard usage={usage} />}
        </Section>
        <Section label="Remove read messages">
          <RowCard>
            <RadioRow
              title="Never"
              isSelected={retentionDays === null}
              onPress={() => setRetentionDays(null)}
            />
            {RETENTION_CHOICES.map((choice) => (
              <RadioRow
                key={choice.retentionDays}
                title={`Older than ${choice.ageLabel}`}
                isSelected={choice.retentionDays === retentionDays}
                onPress={() => chooseRetention(choice)}
              />
            ))}
          </RowCard>
          <SectionNote>
            Age counts from the day a message was posted. Unread messages, favourites, your own
            posts and drafts are never removed.
          </SectionNote>
        </Section>
      </SectionScrollView>
    </Screen>
  );
}
