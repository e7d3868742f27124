import type { MonthlySpending } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { radii, spacing, tones, useTheme } from '../../theme';
import { Column, Panel, Row, Text } from '../ui';

/** The length of `RM 99,999.99`; a longer total would wrap at display size on a small phone. */
const MAX_DISPLAY_LENGTH = 12;

function FigureTile({ value, label, tone }: { value: string; label: string; tone: 'neutral' | 'accent' }) {
  const { colors } = useTheme();
  const { background, text } = tones[tone];
  // A tile takes half the row, or a row of its own when its amount needs more.
  const style = {
    flexGrow: 1,
    minWidth: '45%',
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors[background],
  } as const;

  return (
    <Column accessible style={style}>
      <Text variant="price" color={tone === 'accent' ? text : 'text'}>
        {value}
      </Text>
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </Column>
  );
}

export function MonthFigures({ summary }: { summary: MonthlySpending }) {
  const { t, formatMoney, formatMonth, formatNumber } = useTranslation();
  const { orderCount, totalSen, savingSen } = summary;
  const totalText = formatMoney(totalSen);

  return (
    <Panel role="region" aria-label={formatMonth(summary.id)}>
      <Column gap="xxs">
        <Text color="textSecondary">{formatMonth(summary.id)}</Text>
        <Text variant={totalText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{totalText}</Text>
      </Column>
      <Row isWrapping align="stretch">
        <FigureTile
          tone="neutral"
          value={formatNumber(orderCount)}
          label={t('spending.orderCountLabel', { count: orderCount })}
        />
        {savingSen > 0 ? (
          <FigureTile tone="accent" value={formatMoney(savingSen)} label={t('spending.savingLabel')} />
        ) : (
          <FigureTile
            tone="neutral"
            value={formatMoney(Math.round(totalSen / orderCount))}
            label={t('spending.averageLabel')}
          />
        )}
      </Row>
    </Panel>
  );
}
