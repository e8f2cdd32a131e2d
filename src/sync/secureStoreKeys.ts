/** The key of the secret from which the server's Cancel-Lock values derive (RFC 8315). */
export function getCancelSecretKey(serverId: string): string {
  return `cancel-secret.${serverId}`;
}
