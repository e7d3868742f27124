import { type Address, ADDRESS_IDS } from '../users/addressSchema';

/** Returns null once `MAX_ADDRESS_COUNT` addresses are saved. */
export function findFreeAddressId(addresses: Address[]): string | null {
  return ADDRESS_IDS.find((id) => addresses.every((address) => address.id !== id)) ?? null;
}

/** An address must be the default while no other address is. */
export function isDefaultRequired(addresses: Address[], addressId: string | null): boolean {
  return !addresses.some(({ id, isDefault }) => isDefault && id !== addressId);
}

/** Returns the addresses to write so that `address` is saved and exactly one address is the default. */
export function planAddressSave(addresses: Address[], address: Address): Address[] {
  if (!address.isDefault && !isDefaultRequired(addresses, address.id)) return [address];
  const formerDefaults = addresses.filter(({ id, isDefault }) => isDefault && id !== address.id);
  return [
    { ...address, isDefault: true },
    ...formerDefaults.map((former) => ({ ...former, isDefault: false })),
  ];
}

/** Returns the address that becomes the default when `deletedId` is deleted, or null when none has to. */
export function findReplacementDefault(addresses: Address[], deletedId: string): Address | null {
  if (!isDefaultRequired(addresses, deletedId)) return null;
  return addresses.find(({ id }) => id !== deletedId) ?? null;
}
