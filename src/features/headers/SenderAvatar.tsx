import type { Sender } from '../../mime/parseFrom';
import { Avatar, hashToTone } from '../../ui/Avatar';

export function SenderAvatar({ sender, size }: { sender: Sender; size: number }) {
  return <Avatar content={sender.fromName} tone={hashToTone(sender.fromAddress)} size={size} />;
}
