import {
  MAX_STOCK_QTY,
  MAX_UNIT_PRICE_SEN,
  type DraftRowReview,
  type PriceMove,
  type PriceSheetField,
} from '@petik/domain';

import { useTranslation } from '../../i18n';
import { useFieldFormatter } from './useFieldFormatter';

export interface RowNotice {
  tone: 'danger' | 'warning';
  message: string;
  /** The cells that the message is about. */
  fields: PriceSheetField[];
}

function getMovedField({ tier }: PriceMove): PriceSheetField {
  return tier.kind === 'retail' ? 'retailPriceSen' : 'wholesalePriceSen';
}

/** Describes the row's problem, if it has one. */
export function useRowNotice(review: DraftRowReview | undefined): RowNotice | null {
  const { t, formatMoney, formatNumber, formatPercent } = useTranslation();
  const formatFieldValue = useFieldFormatter();
  if (!review) return null;
  const { problem, largeMoves, line, change } = review;

  function describeMove({ oldPriceSen, tier }: PriceMove): string {
    const ratio = tier.unitPriceSen / oldPriceSen;
    const price = formatMoney(oldPriceSen);
    if (ratio >= 2)
      return t('priceSheet.problems.multiple', { factor: formatNumber(Math.round(ratio * 10) / 10), price });
    const percent = formatPercent(Math.abs(ratio - 1));
    return t(ratio > 1 ? 'priceSheet.problems.higher' : 'priceSheet.problems.lower', { percent, price });
  }

  function describeLimit(field: PriceSheetField): string {
    const limit = formatFieldValue(
      field,
      field === 'stockQty' ? MAX_STOCK_QTY : MAX_UNIT_PRICE_SEN,
      line.unit,
    );
    return t('priceSheet.problems.numberTooLarge', { limit });
  }

  function describeConflict(field: PriceSheetField): string {
    return t('priceSheet.problems.conflict', {
      field: t(`priceSheet.fields.${field}`),
      oldValue: formatFieldValue(field, change.replacedValues[field] ?? null, line.unit),
      currentValue: formatFieldValue(field, line.oldValues[field], line.unit),
    });
  }

  switch (problem?.kind) {
    case 'invalidCell': {
      const messageByProblem = {
        unreadableNumber: t('priceSheet.problems.unreadableNumber', { text: problem.text }),
        zeroPrice: t('priceSheet.problems.zeroPrice'),
        numberTooLarge: describeLimit(problem.field),
      };
      return { tone: 'danger', message: messageByProblem[problem.problem], fields: [problem.field] };
    }
    case 'stockTooLarge':
      return { tone: 'danger', message: describeLimit('stockQty'), fields: ['stockQty'] };
    case 'invalidTerms': {
      const message = t(`staffCatalog.termsProblems.${problem.problem}`);
      return { tone: 'danger', message, fields: ['retailPriceSen', 'wholesalePriceSen'] };
    }
    case 'conflict':
      return {
        tone: 'warning',
        message: problem.fields.map(describeConflict).join('\n'),
        fields: problem.fields,
      };
    case 'unconfirmedLargeMove': {
      const fields = largeMoves.map(getMovedField);
      // The wholesale price's message also stands for the volume breaks that follow it.
      const firstMoves = largeMoves.filter((move, index) => fields.indexOf(getMovedField(move)) === index);
      return { tone: 'danger', message: firstMoves.map(describeMove).join('\n'), fields };
    }
    case undefined:
      return null;
  }
}
