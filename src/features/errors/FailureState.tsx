import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { getFailurePresentation, type FailureProps } from './getFailurePresentation';

/** A failure in place of the content. */
export function FailureState({ isCompact, ...props }: FailureProps & { isCompact?: boolean }) {
  const { action, ...presentation } = getFailurePresentation(props);
  return (
    <EmptyState {...presentation} isCompact={isCompact}>
      {action && <Button variant="secondary" {...action} />}
    </EmptyState>
  );
}
