import type { OrderStatus, PaymentMethod } from '@petik/domain';

import type { SeedUserId } from './testLogins';

export type SeedBuyerId = Exclude<SeedUserId, 'seed-staff'>;

/** What happens to a sample order after placement, in sequence. A status is a move by staff. */
export type SeedOrderStep =
  | Exclude<OrderStatus, 'placed' | 'scheduled' | 'cancelled'>
  | 'pay'
  | 'underpay'
  | 'reportPayment'
  | 'expire'
  | 'packShort'
  | 'cancelByBuyer'
  | 'cancelByStaff'
  | 'refund';

export interface SeedOrderPlan {
  userId: SeedBuyerId;
  /** The delivery date, in days from today. */
  dayOffset: number;
  windowIndex: number;
  paymentMethod: PaymentMethod;
  qtyByProductId: Record<string, number>;
  steps: SeedOrderStep[];
  isScheduled?: boolean;
  note?: string;
}

const RESTAURANT_USUALS = {
  'choy-sum': 10,
  kangkung: 12,
  tomato: 10,
  'red-onion': 15,
  garlic: 5,
  'red-chilli': 5,
  cucumber: 10,
  carrot: 10,
  'round-cabbage': 10,
  potato: 20,
  'bean-sprouts': 8,
  'spring-onion': 10,
  ginger: 6,
  lemongrass: 10,
  'long-bean': 5,
  kailan: 5,
  'siew-pak-choy': 4,
  shallot: 3,
  'long-brinjal': 5,
  okra: 3,
  coriander: 6,
  calamansi: 4,
  'red-birds-eye-chilli': 2,
  'oyster-mushroom': 10,
  'curry-leaves': 3,
};
const HOUSEHOLD_USUALS = {
  'choy-sum': 1,
  tomato: 1,
  carrot: 1,
  broccoli: 1,
  'sweet-corn': 4,
  ginger: 1,
  spinach: 2,
  enoki: 3,
  potato: 2,
};
const CAFE_ORDER = { 'leaf-lettuce': 6, tomato: 4, cucumber: 3, lime: 4, mint: 5 };

const DELIVERY_STEPS: SeedOrderStep[] = ['confirmed', 'packed', 'out_for_delivery', 'delivered'];
const HISTORY_DAY_COUNT = 182;
const DETAILED_HISTORY_DAY_COUNT = 21;

/** Leaves out every `omissionPeriod`-th product, starting at `orderIndex`, so that no two orders in a row match. */
function varyUsuals(usuals: Record<string, number>, orderIndex: number, omissionPeriod: number) {
  return Object.fromEntries(
    Object.entries(usuals).filter((_, index) => (index + orderIndex) % omissionPeriod !== 0),
  );
}

function listHistoryPlans(input: {
  userId: SeedBuyerId;
  usuals: Record<string, number>;
  intervalDayCount: number;
  omissionPeriod: number;
}): SeedOrderPlan[] {
  const { userId, usuals, intervalDayCount, omissionPeriod } = input;
  return Array.from({ length: Math.floor(HISTORY_DAY_COUNT / intervalDayCount) }, (_, orderIndex) => {
    const dayOffset = -2 - orderIndex * intervalDayCount;
    const paymentMethod = (['cod', 'bank_transfer', 'ewallet'] as const)[orderIndex % 3] ?? 'cod';
    // Each event runs a trigger in the emulator, so old orders go straight to `delivered`.
    const deliverySteps: SeedOrderStep[] =
      -dayOffset <= DETAILED_HISTORY_DAY_COUNT ? DELIVERY_STEPS : ['delivered'];
    return {
      userId,
      dayOffset,
      windowIndex: userId === 'seed-business' ? 0 : 2,
      paymentMethod,
      qtyByProductId: varyUsuals(usuals, orderIndex, omissionPeriod),
      steps: paymentMethod === 'cod' ? deliverySteps : ['pay', ...deliverySteps],
    };
  });
}

const RESTAURANT = { userId: 'seed-business', windowIndex: 0, paymentMethod: 'cod' } as const;
const HOUSEHOLD = { userId: 'seed-consumer', windowIndex: 2, paymentMethod: 'ewallet' } as const;
const CAFE = { userId: 'seed-pending', windowIndex: 1, paymentMethod: 'bank_transfer' } as const;

const CURRENT_PLANS: SeedOrderPlan[] = [
  {
    ...CAFE,
    dayOffset: -1,
    qtyByProductId: CAFE_ORDER,
    steps: ['pay', 'confirmed', 'packed', 'out_for_delivery'],
  },
  {
    ...HOUSEHOLD,
    dayOffset: -1,
    qtyByProductId: varyUsuals(HOUSEHOLD_USUALS, 0, 2),
    steps: ['pay', 'cancelByBuyer', 'refund'],
  },
  { ...HOUSEHOLD, dayOffset: -4, qtyByProductId: varyUsuals(HOUSEHOLD_USUALS, 1, 2), steps: ['expire'] },

  { ...RESTAURANT, dayOffset: 0, qtyByProductId: varyUsuals(RESTAURANT_USUALS, 1, 9), steps: DELIVERY_STEPS },
  {
    ...RESTAURANT,
    dayOffset: 0,
    windowIndex: 1,
    paymentMethod: 'bank_transfer',
    // Leek is sold out, so staff see this order as short.
    qtyByProductId: { kangkung: 12, 'red-onion': 15, ginger: 6, leek: 4, lime: 8 },
    steps: ['pay', 'confirmed'],
    note: 'Use the back door, beside the car park.',
  },
  { ...CAFE, dayOffset: 0, qtyByProductId: CAFE_ORDER, steps: ['pay', 'confirmed', 'packShort'] },
  {
    ...CAFE,
    dayOffset: 0,
    paymentMethod: 'cod',
    qtyByProductId: { pumpkin: 5, enoki: 10 },
    steps: ['confirmed', 'packed'],
  },
  {
    ...HOUSEHOLD,
    dayOffset: 0,
    qtyByProductId: varyUsuals(HOUSEHOLD_USUALS, 2, 3),
    steps: ['pay', 'confirmed', 'packed', 'out_for_delivery'],
  },
  {
    ...RESTAURANT,
    dayOffset: 0,
    windowIndex: 3,
    qtyByProductId: { 'choy-sum': 10, carrot: 9, 'red-chilli': 2 },
    steps: [],
  },

  { ...RESTAURANT, dayOffset: 1, qtyByProductId: varyUsuals(RESTAURANT_USUALS, 2, 9), steps: ['confirmed'] },
  { ...CAFE, dayOffset: 1, qtyByProductId: CAFE_ORDER, steps: ['reportPayment'] },
  { ...CAFE, dayOffset: 1, qtyByProductId: { celery: 2, beetroot: 3, carrot: 5 }, steps: ['underpay'] },
  { ...HOUSEHOLD, dayOffset: 1, qtyByProductId: varyUsuals(HOUSEHOLD_USUALS, 1, 3), steps: ['pay'] },
  {
    ...CAFE,
    dayOffset: 1,
    qtyByProductId: { 'cherry-tomato': 8, 'yau-mak': 6 },
    steps: ['pay', 'cancelByStaff'],
  },

  {
    ...RESTAURANT,
    dayOffset: 3,
    isScheduled: true,
    qtyByProductId: { tomato: 30, cucumber: 30, 'round-cabbage': 20, 'sweet-corn': 40 },
    steps: [],
    note: 'For a wedding lunch.',
  },
  {
    ...HOUSEHOLD,
    dayOffset: 6,
    isScheduled: true,
    qtyByProductId: varyUsuals(HOUSEHOLD_USUALS, 0, 4),
    steps: ['pay'],
  },
];

export const SEED_ORDER_PLANS: SeedOrderPlan[] = [
  ...listHistoryPlans({
    userId: 'seed-business',
    usuals: RESTAURANT_USUALS,
    intervalDayCount: 5,
    omissionPeriod: 8,
  }),
  ...listHistoryPlans({
    userId: 'seed-consumer',
    usuals: HOUSEHOLD_USUALS,
    intervalDayCount: 10,
    omissionPeriod: 3,
  }),
  ...CURRENT_PLANS,
];
