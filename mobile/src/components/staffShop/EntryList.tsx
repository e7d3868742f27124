import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '../../i18n';
import { Button, IconButton, type IconComponent, ListRow, Row, Text } from '../ui';

interface EntryListProps {
  entries: string[];
  icon: IconComponent;
  formatEntry: (entry: string) => string;
  maxCount: number;
  addLabel: string;
  onAdd: () => void;
  onChange: (entries: string[]) => void;
}

export function EntryList({
  entries,
  icon,
  formatEntry,
  maxCount,
  addLabel,
  onAdd,
  onChange,
}: EntryListProps) {
  const { t } = useTranslation();

  return (
    <>
      {entries.map((entry) => (
        <ListRow
          key={entry}
          icon={icon}
          title={formatEntry(entry)}
          trailing={
            <IconButton
              icon={X}
              variant="plain"
              color="textSecondary"
              label={t('staffShop.settings.removeEntry', { entry: formatEntry(entry) })}
              onPress={() => onChange(entries.filter((otherEntry) => otherEntry !== entry))}
            />
          }
        />
      ))}
      {entries.length < maxCount ? (
        <Row>
          <Button label={addLabel} icon={Plus} variant="secondary" size="small" onPress={onAdd} />
        </Row>
      ) : (
        <Text color="textSecondary">{t('common.limit.tooMany', { limit: maxCount })}</Text>
      )}
    </>
  );
}
