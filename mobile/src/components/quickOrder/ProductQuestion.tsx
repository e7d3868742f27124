import type { ParsedListLine } from '@petik/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { useTranslation } from '../../i18n';
import { selectProductsById, useAppSelector } from '../../store';
import { Banner, Chip, Column, Row } from '../ui';
import { removeSharedWords } from './removeSharedWords';

interface ProductQuestionProps {
  line: ParsedListLine;
  onChoose: (productId: string) => void;
  onSearch: () => void;
  onSkip: () => void;
}

function getQuestionKey(candidateCount: number) {
  if (candidateCount === 0) return 'quickOrder.review.notFound';
  return candidateCount === 1 ? 'quickOrder.review.isThisIt' : 'quickOrder.review.whichOne';
}

export function ProductQuestion({ line, onChoose, onSearch, onSkip }: ProductQuestionProps) {
  const { t, localizeText } = useTranslation();
  const productById = useAppSelector(selectProductsById);
  const candidates = line.candidateProductIds.flatMap((productId) => productById[productId] ?? []);
  const labels = removeSharedWords(candidates.map((product) => localizeText(product.names)));

  return (
    <Column gap="sm">
      <Banner
        tone="warning"
        icon={CircleQuestionMark}
        message={t(getQuestionKey(candidates.length), { text: line.sourceText })}
        action={{ label: t('common.actions.search'), onPress: onSearch }}
      />
      <Row isWrapping>
        {candidates.map((product, index) => (
          <Chip key={product.id} label={labels[index] ?? ''} onPress={() => onChoose(product.id)} />
        ))}
        <Chip label={t('quickOrder.review.skip')} onPress={onSkip} />
      </Row>
    </Column>
  );
}
