import { InlineAlert } from '../../ui/InlineAlert';
import { getFailurePresentation, type FailureProps } from './getFailurePresentation';

/** A failure above content that remains usable. */
export function FailureAlert(props: FailureProps) {
  return <InlineAlert {...getFailurePresentation(props)} />;
}
