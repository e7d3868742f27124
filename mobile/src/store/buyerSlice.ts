import {
  addressSchema,
  businessProfileSchema,
  serviceAreaSchema,
  type Address,
  type BusinessProfile,
  type BuyerTerms,
  type ContractPrice,
  type Favorite,
  type ServiceArea,
} from '@petik/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionStarted } from './sessionEvents';

export const buyerStateSchema = z.object({
  isBusinessProfileLoaded: z.boolean(),
  businessProfile: businessProfileSchema.nullable(),
  /** Null until loaded. */
  contractPriceSenByProductId: z.record(z.string(), z.number()).nullable(),
  favoriteProductIds: z.array(z.string()),
  /** Null until loaded. */
  addresses: z.array(addressSchema).nullable(),
  /** A postcode maps to null when it is not served, and is absent until that is known. */
  serviceAreaByPostcode: z.record(z.string(), serviceAreaSchema.nullable()),
  chosenAddressId: z.string().nullable(),
});
export type BuyerState = z.infer<typeof buyerStateSchema>;

const initialState: BuyerState = {
  isBusinessProfileLoaded: false,
  businessProfile: null,
  contractPriceSenByProductId: null,
  favoriteProductIds: [],
  addresses: null,
  serviceAreaByPostcode: {},
  chosenAddressId: null,
};

const NO_ADDRESSES: Address[] = [];

const isApprovedBusiness = (state: BuyerState) => state.businessProfile?.status === 'approved';

function findChosenAddress({ addresses, chosenAddressId }: BuyerState): Address | null {
  return (
    addresses?.find(({ id }) => id === chosenAddressId) ??
    addresses?.find(({ isDefault }) => isDefault) ??
    addresses?.[0] ??
    null
  );
}

export function getBuyerTerms(state: BuyerState, productId: string): BuyerTerms {
  return {
    isApprovedBusiness: isApprovedBusiness(state),
    contractPriceSen: state.contractPriceSenByProductId?.[productId],
  };
}

export const buyerSlice = createSlice({
  name: 'buyer',
  initialState,
  reducers: {
    businessProfileReceived(state, { payload: businessProfile }: PayloadAction<BusinessProfile | null>) {
      state.isBusinessProfileLoaded = true;
      state.businessProfile = businessProfile;
    },
    contractPricesReceived(state, { payload: contractPrices }: PayloadAction<ContractPrice[]>) {
      state.contractPriceSenByProductId = Object.fromEntries(
        contractPrices.map(({ productId, priceSen }) => [productId, priceSen]),
      );
    },
    favoritesReceived(state, { payload: favorites }: PayloadAction<Favorite[]>) {
      state.favoriteProductIds = favorites.map(({ productId }) => productId);
    },
    favoriteChanged(state, { payload }: PayloadAction<{ productId: string; isFavorite: boolean }>) {
      state.favoriteProductIds = state.favoriteProductIds.filter(
        (productId) => productId !== payload.productId,
      );
      if (payload.isFavorite) state.favoriteProductIds.push(payload.productId);
    },
    addressesReceived(state, { payload: addresses }: PayloadAction<Address[]>) {
      // Address IDs are reused, so the choice of a deleted address must not pass to the next new one.
      const hasChosenAddress = (list: Address[] | null) =>
        list?.some(({ id }) => id === state.chosenAddressId);
      if (hasChosenAddress(state.addresses) && !hasChosenAddress(addresses)) state.chosenAddressId = null;
      state.addresses = addresses;
    },
    serviceAreasReceived(
      state,
      { payload }: PayloadAction<{ postcodes: string[]; serviceAreas: ServiceArea[] }>,
    ) {
      const findActiveArea = (postcode: string) =>
        payload.serviceAreas.find((area) => area.active && area.postcode === postcode) ?? null;
      state.serviceAreaByPostcode = Object.fromEntries(
        payload.postcodes.map((postcode) => [postcode, findActiveArea(postcode)]),
      );
    },
    addressChosen(state, { payload: addressId }: PayloadAction<string>) {
      state.chosenAddressId = addressId;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (_, { payload }) => payload.storedData.buyer ?? initialState),
  selectors: {
    selectBusinessProfile: (state) => state.businessProfile,
    selectIsApprovedBusiness: isApprovedBusiness,
    selectContractPriceSen: (state, productId: string) => state.contractPriceSenByProductId?.[productId],
    selectIsPricingLoaded: (state) =>
      state.isBusinessProfileLoaded && state.contractPriceSenByProductId !== null,
    selectFavoriteProductIds: (state) => state.favoriteProductIds,
    selectIsFavorite: (state, productId: string) => state.favoriteProductIds.includes(productId),
    selectAddresses: (state) => state.addresses ?? NO_ADDRESSES,
    selectAreAddressesLoaded: (state) => state.addresses !== null,
    selectServiceAreaByPostcode: (state) => state.serviceAreaByPostcode,
    /** The address that the buyer chose, else the default, else the first. */
    selectChosenAddress: findChosenAddress,
    /** Null when the chosen address is not served; undefined without an address, or while that is unknown. */
    selectChosenServiceArea(state) {
      const address = findChosenAddress(state);
      return address ? state.serviceAreaByPostcode[address.postcode] : undefined;
    },
  },
});

export const {
  businessProfileReceived,
  contractPricesReceived,
  favoritesReceived,
  favoriteChanged,
  addressesReceived,
  serviceAreasReceived,
  addressChosen,
} = buyerSlice.actions;
export const {
  selectBusinessProfile,
  selectIsApprovedBusiness,
  selectContractPriceSen,
  selectIsPricingLoaded,
  selectFavoriteProductIds,
  selectIsFavorite,
  selectAddresses,
  selectAreAddressesLoaded,
  selectServiceAreaByPostcode,
  selectChosenAddress,
  selectChosenServiceArea,
} = buyerSlice.selectors;
