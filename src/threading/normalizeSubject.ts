// "Re:", "Re[2]:", "Re^2:", and the German and Scandinavian forms.
const REPLY_PREFIX = /^\s*(?:re|aw|sv)(?:\[\d+\]|\^\d+)? ?[:：]/i;

export function hasReplyPrefix(subject: string): boolean {
  return REPLY_PREFIX.test(subject);
}

export function removeReplyPrefixes(subject: string): string {
  let remainder = subject;
  for (let match = REPLY_PREFIX.exec(remainder); match; match = REPLY_PREFIX.exec(remainder)) {
    remainder = remainder.slice(match[0].length);
  }
  return remainder.trim();
}

/** Returns the key under which two subjects count as the same topic. */
export function normalizeSubject(subject: string): string {
  return removeReplyPrefixes(subject).replace(/\s+/g, ' ').toLowerCase();
}
