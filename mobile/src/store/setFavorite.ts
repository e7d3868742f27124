import type { DatabaseFailure } from '../services/types';
import { favoriteChanged } from './buyerSlice';
import type { AppThunk } from './createStore';
import { selectUserId } from './sessionSlice';

/** Shows the change at once, and reverts it when the write fails. */
export const setFavorite =
  (productId: string, isFavorite: boolean): AppThunk<Promise<{ kind: 'ok' } | DatabaseFailure>> =>
  async (dispatch, getState, { database }) => {
    const path = `users/${selectUserId(getState())}/favorites/${productId}`;
    dispatch(favoriteChanged({ productId, isFavorite }));
    const result = await database.commitWrites([
      isFavorite ? { type: 'set', path, data: { productId } } : { type: 'delete', path },
    ]);
    if (result.kind !== 'ok') dispatch(favoriteChanged({ productId, isFavorite: !isFavorite }));
    return result;
  };
