export { type OrderListProblem, validateOrderListText } from './orderListLimits';
export { type ParsedListLine, parseOrderList } from './parseOrderList';
