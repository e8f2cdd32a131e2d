/** Every file of a server lies below this directory, in both file stores. */
export function getServerDirectory(serverId: string): string {
  return `servers/${serverId}`;
}

/** The directory in `cacheFiles` that holds the decoded attachments of one body. */
export function getAttachmentDirectory(serverId: string, bodyId: number): string {
  return `${getServerDirectory(serverId)}/bodies/${bodyId}`;
}
