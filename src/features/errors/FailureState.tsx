import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { getFailurePresentation, type FailureProps } from './getFailurePresentation';

/** A failure in place of the content. */
export function FailureState(props: FailureProps) {
  const { action, ...presentation } = getFailurePresentation(props);
  return (
    <EmptyState {...presentation}>
      {action && <Button variant="secondary" {...action} />}
    </EmptyState>
  );
}
