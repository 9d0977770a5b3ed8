import { commitChanges } from './commitChanges';
import { roundCoordinates } from '../../domain/pool/roundCoordinates';
import { selectPool } from '../selectors/recordSelectors';

export function addPool(fields) {
  return (dispatch, getState, { clock, createId }) => {
    const pool = roundCoordinates({ id: createId(), createdAt: clock.getNow(), ...fields });
    dispatch(commitChanges({ added: { pools: [pool] }, settings: { currentPoolId: pool.id } }));
  };
}

/** A field whose value in `changes` is undefined is removed. */
export function updatePool(poolId, changes) {
  return (dispatch, getState) => {
    const previousPool = selectPool(getState(), poolId);
    const pool = roundCoordinates({ ...previousPool, ...changes });
    const hasMoved = pool.lat !== previousPool.lat || pool.lon !== previousPool.lon;
    const weatherCaches = getState().weatherCaches.filter(
      (cache) => hasMoved && cache.poolId === poolId,
    );
    dispatch(commitChanges({ updated: { pools: [pool] }, removed: { weatherCaches } }));
  };
}
