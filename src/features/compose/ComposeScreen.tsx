import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import { useAppDispatch } from '../../store/hooks';
import { Screen, Toolbar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SkeletonLines } from '../../ui/Skeleton';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetServerQuery } from '../servers/serversApi';
import { ComposeForm } from './ComposeForm';
import { startComposition, type ComposeParams, type Composition } from './startComposition';

export function ComposeScreen() {
  const { draftId, parentHeaderId, subscriptionId } = useLocalSearchParams<ComposeParams>();
  const dispatch = useAppDispatch();
  const [composition, setComposition] = useState<Composition>();
  const [failure, setFailure] = useState<Failure>();
  const { data: server, error = failure } = useGetServerQuery(
    composition?.draft.serverId ?? skipToken,
  );

  useEffect(() => {
    dispatch(startComposition({ draftId, parentHeaderId, subscriptionId }))
      .then(setComposition)
      .catch((startError) => setFailure(convertToFailure(startError)));
  }, [dispatch, draftId, parentHeaderId, subscriptionId]);

  if (composition && server) {
    return <ComposeForm key={composition.draft.id} composition={composition} server={server} />;
  }
  if (error || !parentHeaderId) return <PendingScreen error={error} />;
  return (
    <Screen>
      <ScreenHeader variant="form" title="Reply" />
      <Toolbar>
        <SkeletonLines label="Loading the original message" lineCount={6} />
      </Toolbar>
    </Screen>
  );
}
