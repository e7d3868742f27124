import { describe, expect, it } from 'vitest';

import { buildAddress } from '../testing';
import { ADDRESS_IDS } from '../users/addressSchema';
import { findFreeAddressId, findReplacementDefault, planAddressSave } from './addressBook';

const defaultAddress = buildAddress({ id: '0', isDefault: true });
const otherAddress = buildAddress({ id: '2', isDefault: false });
const addresses = [defaultAddress, otherAddress];

describe('findFreeAddressId', () => {
  it('reuses the ID of a deleted address', () => {
    expect(findFreeAddressId(addresses)).toBe('1');
  });

  it('has no ID for a 21st address', () => {
    expect(findFreeAddressId(ADDRESS_IDS.map((id) => buildAddress({ id })))).toBeNull();
  });
});

describe('planAddressSave', () => {
  it('makes the first address the default', () => {
    expect(planAddressSave([], otherAddress)).toEqual([{ ...otherAddress, isDefault: true }]);
  });

  it('clears the former default when another address becomes the default', () => {
    expect(planAddressSave(addresses, { ...otherAddress, isDefault: true })).toMatchObject([
      { id: '2', isDefault: true },
      { id: '0', isDefault: false },
    ]);
  });

  it('writes only the address when the default stays', () => {
    expect(planAddressSave(addresses, otherAddress)).toEqual([otherAddress]);
  });
});

describe('findReplacementDefault', () => {
  it('promotes another address when the default is deleted', () => {
    expect(findReplacementDefault(addresses, '0')).toBe(otherAddress);
  });

  it('promotes none when the default remains', () => {
    expect(findReplacementDefault(addresses, '2')).toBeNull();
  });
});
