import { PendingScreen } from '../errors/PendingScreen';

export function NotFoundScreen() {
  return <PendingScreen error={{ code: 'recordNotFound', detail: '' }} />;
}
