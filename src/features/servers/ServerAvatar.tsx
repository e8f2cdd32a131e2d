import type { Server } from '../../database/servers';
import { Avatar, hashToTone } from '../../ui/Avatar';

export const SERVER_AVATAR_SIZE = 48;

export function ServerAvatar({ server }: { server: Server }) {
  return (
    <Avatar
      shape="square"
      size={SERVER_AVATAR_SIZE}
      content={server.name}
      tone={hashToTone(server.name)}
    />
  );
}
