import { allPostcodes } from 'malaysia-postcodes';

export interface Town {
  town: string;
  state: string;
  postcodes: string[];
}

const TOWNS: Town[] = allPostcodes.flatMap((state) =>
  state.city.map((city) => ({ town: city.name, state: state.name, postcodes: city.postcode })),
);

/** Returns null for a postcode that the bundled directory does not list, which may still be a new, valid one. */
export function findPostcodeLocation(postcode: string): Pick<Town, 'town' | 'state'> | null {
  const match = TOWNS.find(({ postcodes }) => postcodes.includes(postcode));
  return match ? { town: match.town, state: match.state } : null;
}

/** Finds the towns whose name or state contains `query`, name matches first. */
export function searchTowns(query: string): Town[] {
  const containsQuery = (text: string) => text.toLowerCase().includes(query.trim().toLowerCase());
  return [
    ...TOWNS.filter(({ town }) => containsQuery(town)),
    ...TOWNS.filter(({ town, state }) => !containsQuery(town) && containsQuery(state)),
  ];
}
