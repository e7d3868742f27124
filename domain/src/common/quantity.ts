// Quantities have at most three decimal places. All arithmetic on them runs here, in integer thousandths.

export function convertToThousandths(qty: number): number {
  return Math.round(qty * 1000);
}

export function hasValidQtyPrecision(qty: number): boolean {
  return convertToThousandths(qty) / 1000 === qty;
}

export function addQty(leftQty: number, rightQty: number): number {
  return (convertToThousandths(leftQty) + convertToThousandths(rightQty)) / 1000;
}

export function subtractQty(leftQty: number, rightQty: number): number {
  return addQty(leftQty, -rightQty);
}

export function sumQty(quantities: number[]): number {
  return quantities.reduce(addQty, 0);
}

export function multiplyQty(qty: number, factor: number): number {
  return Math.round(convertToThousandths(qty) * factor) / 1000;
}

export function isStepMultiple(qty: number, qtyStep: number): boolean {
  return hasValidQtyPrecision(qty) && convertToThousandths(qty) % convertToThousandths(qtyStep) === 0;
}

export function roundDownToStep(qty: number, qtyStep: number): number {
  return multiplyQty(qtyStep, Math.floor(convertToThousandths(qty) / convertToThousandths(qtyStep)));
}

export function roundUpToStep(qty: number, qtyStep: number): number {
  return multiplyQty(qtyStep, Math.ceil(convertToThousandths(qty) / convertToThousandths(qtyStep)));
}
