import { skipToken } from '@reduxjs/toolkit/query';
import { memo } from 'react';
import type { ArticleHeader } from '../../database/headers';
import { joinDetails } from '../../ui/format';
import { UNAVAILABLE_LABEL, useIsUnavailable } from '../download/useIsUnavailable';
import { describeHeader } from '../headers/headerLabels';
import { HeaderMarks } from '../headers/HeaderMarks';
import { openMessage } from '../shell/routes';
import { ExcerptCard } from './ExcerptCard';
import { useGetExcerptQuery } from './inboxApi';

// Two blank lines, so that the card keeps its height when the excerpt arrives.
const PLACEHOLDER_EXCERPT = '\u00A0\n\u00A0';

interface ArticleCardProps {
  header: ArticleHeader;
  searchText?: string;
}

/** A cached article with the excerpt of its body, when that is stored. */
export const ArticleCard = memo(function ArticleCard({ header, searchText }: ArticleCardProps) {
  const { serverId, subscriptionId, messageId, bodyState } = header;
  const isUnavailable = useIsUnavailable(header);
  const { currentData: excerpt, isFetching } = useGetExcerptQuery(
    bodyState === 'loaded' ? { serverId, subscriptionId, messageId, searchText } : skipToken,
  );
  return (
    <ExcerptCard
      article={header}
      excerpt={excerpt ?? (isFetching ? PLACEHOLDER_EXCERPT : '')}
      searchText={searchText}
      label={joinDetails(
        describeHeader(header),
        header.groupName,
        isUnavailable && UNAVAILABLE_LABEL,
      )}
      marks={
        <HeaderMarks
          isOwn={header.isOwn}
          isFavourite={header.isFavourite}
          isUnavailable={isUnavailable}
        />
      }
      onPress={() => openMessage(header.id)}
    />
  );
});
