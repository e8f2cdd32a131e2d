import { router } from 'expo-router';
import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import appConfig from '../../../app.json';
import { BobbinMark } from '../../ui/BobbinMark';
import { RowCard } from '../../ui/Card';
import { ListRow, ListRowContent } from '../../ui/ListRow';
import { AVATAR_DIVIDER_INSET, RowAvatar } from '../../ui/RowAvatar';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { openKillFileRules } from '../shell/routes';
import { describeRetention } from '../storage/retentionChoices';
import { ReadingCard } from './ReadingCard';
import { SectionNote, SectionScrollView } from './SectionScrollView';
import { useSetting } from './useSetting';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const DOWNLOAD_OPTIONS = [
  { value: 'never', label: 'Never' },
  { value: 'wifi', label: 'On Wi-Fi' },
  { value: 'always', label: 'Always' },
] as const;

const DOWNLOAD_NOTES = {
  never: 'Messages are downloaded as you read, or when you choose Download for offline.',
  wifi: 'Unread messages are downloaded after each refresh on Wi-Fi.',
  always: 'Unread messages are downloaded after each refresh, on mobile data too.',
};

export function SettingsScreen() {
  const [appearance, setAppearance] = useSetting('appearance');
  const [downloadMode, setDownloadMode] = useSetting('offlineDownloadMode');
  const [retentionDays] = useSetting('retentionDays');
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Settings" />
      <SectionScrollView>
        <Section label="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <Section label="Reading">
          <ReadingCard />
        </Section>
        <Section label="Download after refresh">
          <SegmentedControl
            label="Download after refresh"
            options={DOWNLOAD_OPTIONS}
            value={downloadMode}
            onChange={setDownloadMode}
          />
          <SectionNote>{DOWNLOAD_NOTES[downloadMode]}</SectionNote>
        </Section>
        <Section label="Messages">
          <RowCard dividerInset={AVATAR_DIVIDER_INSET}>
            <ListRow
              title="Mute rules"
              subtitle="Hide senders, subjects and threads"
              leading={<RowAvatar icon={SpeakerSlashIcon} tone="amber" />}
              onPress={openKillFileRules}
            />
            <ListRow
              title="Storage"
              subtitle={describeRetention(retentionDays)}
              leading={<RowAvatar icon={HardDrivesIcon} tone="blue" />}
              onPress={() => router.push('/storage')}
            />
          </RowCard>
        </Section>
        <Section label="About">
          <RowCard dividerInset={AVATAR_DIVIDER_INSET}>
            <ListRowContent
              title={appConfig.expo.name}
              subtitle={`Version ${appConfig.expo.version}`}
              leading={<RowAvatar icon={BobbinMark} tone="violet" />}
            />
            <ListRow
              title="Licences"
              subtitle="Open-source software and fonts"
              leading={<RowAvatar icon={ScrollIcon} tone="green" />}
              onPress={() => router.push('/licences')}
            />
          </RowCard>
        </Section>
      </SectionScrollView>
    </Screen>
  );
}
