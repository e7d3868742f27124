export {
  buildOrderGuide,
  calculatePriceChangeSen,
  ORDER_GUIDE_ORDER_COUNT,
  type OrderGuideEntry,
} from './buildOrderGuide';
export { type CartAdditionPlan, planCartAddition, type PlannedRow } from './planCartAddition';
