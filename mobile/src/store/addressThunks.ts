import { type Address, findReplacementDefault, planAddressSave } from '@petik/domain';

import type { DatabaseFailure, DatabaseWrite } from '../services/types';
import { selectAddresses } from './buyerSlice';
import type { AppThunk } from './createStore';

type WriteThunk = AppThunk<Promise<{ kind: 'ok' } | DatabaseFailure>>;

const getAddressPath = ({ userId, id }: Address) => `users/${userId}/addresses/${id}`;

const createSetWrite = (address: Address): DatabaseWrite => ({
  type: 'set',
  path: getAddressPath(address),
  data: address,
});

export const saveAddress =
  (address: Address): WriteThunk =>
  (_dispatch, getState, { database }) =>
    database.commitWrites(planAddressSave(selectAddresses(getState()), address).map(createSetWrite));

export const deleteAddress =
  (address: Address): WriteThunk =>
  (_dispatch, getState, { database }) => {
    const nextDefault = findReplacementDefault(selectAddresses(getState()), address.id);
    return database.commitWrites([
      { type: 'delete', path: getAddressPath(address) },
      ...(nextDefault ? [createSetWrite({ ...nextDefault, isDefault: true })] : []),
    ]);
  };
