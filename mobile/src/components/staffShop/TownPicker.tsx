import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { searchTowns, type Town } from '../../services/postcodes';
import { Checkbox, Panel, SearchField, Text } from '../ui';

/** More than the largest state has. */
const MAX_RESULT_COUNT = 80;

interface TownPickerProps {
  selectedTowns: Town[];
  servedPostcodes: Set<string>;
  onChange: (towns: Town[]) => void;
}

export function TownPicker({ selectedTowns, servedPostcodes, onChange }: TownPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const towns = isSearching ? searchTowns(query).slice(0, MAX_RESULT_COUNT) : selectedTowns;

  return (
    <Panel>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('staffShop.areas.searchTown')} />
      {towns.length === 0 && (
        <Text color="textSecondary">
          {t(isSearching ? 'staffShop.areas.noTowns' : 'staffShop.areas.townHint')}
        </Text>
      )}
      {towns.map((town) => {
        const count = town.postcodes.filter((postcode) => !servedPostcodes.has(postcode)).length;
        const countText = count > 0 ? t('staffShop.areas.count', { count }) : t('staffShop.areas.allAdded');
        return (
          <Checkbox
            key={`${town.state}/${town.town}`}
            label={town.town}
            subtitle={`${town.state} · ${countText}`}
            isChecked={selectedTowns.includes(town)}
            isDisabled={count === 0}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...selectedTowns, town]
                  : selectedTowns.filter((otherTown) => otherTown !== town),
              )
            }
          />
        );
      })}
    </Panel>
  );
}
