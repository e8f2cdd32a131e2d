/** Returns the label of a LIST status, or undefined for an ordinary group (RFC 6048, section 3). */
export function describeGroupStatus(status: string): string | undefined {
  if (status === 'm') return 'Moderated';
  return ['n', 'x', 'j'].includes(status) ? 'Read only' : undefined;
}
