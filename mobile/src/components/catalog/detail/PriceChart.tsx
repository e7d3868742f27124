import type { DailyPrice } from '@petik/domain';
import { useWindowDimensions } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { fontFamilyByWeight } from '../../../constants/fonts';
import { typography } from '../../../constants/typography';
import { useTranslation } from '../../../i18n';
import { spacing, useTheme } from '../../../theme';

export const PRICE_CHART_HEIGHT = 170;
/** Keeps a small change from filling the whole height, and gives a constant price a range. */
const AXIS_MARGIN_RATIO = 0.05;

interface PriceChartProps {
  dailyPrices: DailyPrice[];
  seriesLabel: string;
  summary: string;
}

export function PriceChart({ dailyPrices, seriesLabel, summary }: PriceChartProps) {
  const { colors } = useTheme();
  const { formatDate, formatMoney } = useTranslation();
  const { width } = useWindowDimensions();
  const pricesSen = dailyPrices.map(({ priceSen }) => priceSen);

  return (
    <LineChart
      accessibilityLabel={summary}
      data={dailyPrices.map(({ date, priceSen }) => ({ dateText: formatDate(date, 'dayMonth'), priceSen }))}
      xKey="dateText"
      series={[{ yKey: 'priceSen', label: seriesLabel, color: colors.primary, strokeWidth: 2.5 }]}
      width={width - 2 * spacing.sm}
      height={PRICE_CHART_HEIGHT}
      yDomain={{
        min: Math.min(...pricesSen) * (1 - AXIS_MARGIN_RATIO),
        max: Math.max(...pricesSen) * (1 + AXIS_MARGIN_RATIO),
        nice: true,
      }}
      formatYLabel={formatMoney}
      curve="monotone"
      area
      showDots={false}
      showHorizontalGridLines
      labelStrategy="skip"
      labelMinGap={spacing.xl}
      interaction="tap"
      tooltip
      theme={{
        background: colors.panel,
        plotBackground: colors.panel,
        grid: colors.border,
        axis: colors.border,
        text: colors.text,
        mutedText: colors.textSecondary,
        typography: { fontFamily: fontFamilyByWeight[500], axisLabelSize: typography.badge.fontSize },
        tooltip: {
          background: colors.raised,
          border: colors.border,
          text: colors.text,
          mutedText: colors.textSecondary,
        },
      }}
    />
  );
}
