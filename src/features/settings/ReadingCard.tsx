import { View } from 'react-native';
import { RowCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { GUTTER, radii } from '../../ui/tokens';
import { TextSizeStepper } from './TextSizeStepper';
import { useSetting } from './useSetting';

const SAMPLE_LINES = [
  'This is how a message will look. Most are written',
  'with line breaks meant for a much wider screen.',
];

/** Text size and reflow, around a sample that shows the effect of both. */
export function ReadingCard() {
  const styles = useStyles();
  const [isReflowEnabled, setIsReflowEnabled] = useSetting('isReflowEnabled');
  return (
    <RowCard>
      <View>
        <TextSizeStepper />
        <View style={styles.sample}>
          <Text variant="body">{SAMPLE_LINES.join(isReflowEnabled ? ' ' : '\n')}</Text>
        </View>
      </View>
      <SwitchRow
        title="Reflow text"
        subtitle="Fits paragraphs to your screen. Code, tables and verse keep their lines."
        isOn={isReflowEnabled}
        onChange={setIsReflowEnabled}
      />
    </RowCard>
  );
}

const useStyles = createStyles((colors) => ({
  sample: {
    marginHorizontal: GUTTER,
    marginBottom: GUTTER,
    padding: 12,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
