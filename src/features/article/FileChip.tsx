import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileIcon } from 'phosphor-react-native/src/icons/File';
import { FileXIcon } from 'phosphor-react-native/src/icons/FileX';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRunAction } from '../errors/useRunAction';
import { shareAttachment } from './attachmentActions';
import { describeFile, type Attachment } from './attachments';

export function FileChip({ attachment }: { attachment: Attachment }) {
  const { name, uri, isDamaged } = attachment;
  const styles = useStyles();
  const runAction = useRunAction();
  return (
    <Touchable
      aria-label={`Share ${name}`}
      accessibilityHint={describeFile(attachment)}
      disabled={uri === null}
      onPress={() => runAction(shareAttachment(attachment))}
      style={styles.chip}
    >
      <Avatar
        content={isDamaged ? FileXIcon : FileIcon}
        tone={isDamaged ? 'amber' : 'violet'}
        size={40}
        shape="square"
      />
      <View style={styles.texts}>
        <Text variant="secondary" font="semibold" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="metadata" color="muted">
          {describeFile(attachment)}
        </Text>
      </View>
      <Icon icon={ExportIcon} size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    paddingRight: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
