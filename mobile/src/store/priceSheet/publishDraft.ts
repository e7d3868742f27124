import { EMPTY_DRAFT_ROW, MAX_PRICE_SHEET_ROW_COUNT, subtractPublishedLine } from '@petik/domain';

import type { CallResult } from '../../services/types';
import type { AppThunk } from '../createStore';
import { selectRowReviews } from './draftSelectors';
import { updateDraftRows } from './draftThunks';
import { priceDraftValue, publishRequestIdValue } from './draftValues';

type PublishOutcome = CallResult<'publishPriceSheet'> | { kind: 'blocked' } | { kind: 'tooManyRows' };

/**
 * Publishes the draft and removes what was published from it. Every attempt uses one stored `requestId`,
 * so an attempt whose response was lost is never applied again, even after edits or a restart.
 */
export function publishDraft(): AppThunk<Promise<PublishOutcome>> {
  return async (dispatch, getState, { callFunction, createId }) => {
    const sentDraft = priceDraftValue.select(getState());
    const reviews = selectRowReviews(getState());
    if (reviews.length === 0 || reviews.some(({ problem }) => problem)) return { kind: 'blocked' };
    if (reviews.length > MAX_PRICE_SHEET_ROW_COUNT) return { kind: 'tooManyRows' };

    const requestId = publishRequestIdValue.select(getState()) ?? createId();
    await dispatch(publishRequestIdValue.save(requestId));
    const result = await callFunction('publishPriceSheet', {
      requestId,
      changes: reviews.map(({ change }) => change),
    });
    if (result.kind !== 'ok' && result.kind !== 'alreadyPublished') return result;

    const publishedLines = result.kind === 'ok' ? reviews.map(({ line }) => line) : result.lines;
    dispatch(
      updateDraftRows(publishedLines, (row, product, line) =>
        result.kind === 'ok' && row === sentDraft[product.id]
          ? EMPTY_DRAFT_ROW
          : subtractPublishedLine(row, line),
      ),
    );
    dispatch(publishRequestIdValue.set(null));
    return result;
  };
}
