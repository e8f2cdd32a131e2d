export interface RetentionChoice {
  retentionDays: number;
  ageLabel: string;
}

export const RETENTION_CHOICES: RetentionChoice[] = [
  { retentionDays: 365, ageLabel: '1 year' },
  { retentionDays: 90, ageLabel: '3 months' },
  { retentionDays: 30, ageLabel: '1 month' },
  { retentionDays: 7, ageLabel: '1 week' },
];

export function describeRetention(retentionDays: number | null): string {
  const choice = RETENTION_CHOICES.find((candidate) => candidate.retentionDays === retentionDays);
  return choice ? `Removes read messages older than ${choice.ageLabel}` : 'Keeps every message';
}
