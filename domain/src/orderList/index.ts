export { type OrderListProblem, validateOrderListText } from './orderListLimits';
export { type ParsedListLine, parseOrderList } from './parseOrderList';
export { type ListLineEdit, type ListLineReview, reviewListLine } from './reviewListLine';
