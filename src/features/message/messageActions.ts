import { getHeader } from '../../database/headers';
import { hasErrorCode } from '../../primitives/AppError';
import type { AppThunk } from '../../store/createStore';
import { loadBody } from '../headers/bodyActions';
import { changeReadState, undoMarkRead } from '../headers/headerActions';

/** Marks the article read and stores its body. A failure that a retry can fix reverts the mark. */
export function openArticle(headerId: number): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const header = await getHeader(database, headerId);
    const markedIds = await dispatch(changeReadState({ kind: 'header', id: headerId }, true));
    try {
      await dispatch(loadBody(header));
    } catch (error) {
      if (!hasErrorCode(error, 'noSuchArticle', 'limitExceeded'))
        await dispatch(undoMarkRead(markedIds));
      throw error;
    }
  };
}
