import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from '../../../i18n';
import { Button, Chip, PanelSlice, Row, SectionHeading } from '../../ui';
import { useRecentSearches } from './useRecentSearches';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation();
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  if (recentSearches.length === 0) return null;

  return (
    <PanelSlice isFirst isLast gap="sm">
      <SectionHeading
        title={t('catalog.search.recent')}
        trailing={
          <Button
            label={t('common.actions.clear')}
            variant="link"
            size="small"
            onPress={clearRecentSearches}
          />
        }
      />
      <Row isWrapping>
        {recentSearches.map((query) => (
          <Chip key={query} label={query} icon={Clock} onPress={() => onSelect(query)} />
        ))}
      </Row>
    </PanelSlice>
  );
}
