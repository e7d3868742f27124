import { MAX_LIST_LENGTH, parsePostcodeList } from '@petik/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { sizes } from '../../theme';
import { Banner, Button, Panel, Row, TextField } from '../ui';

const MAX_NAMED_ENTRY_COUNT = 8;

export function formatEntries(entries: string[]): string {
  const ellipsis = entries.length > MAX_NAMED_ENTRY_COUNT ? '…' : '';
  return entries.slice(0, MAX_NAMED_ENTRY_COUNT).join(', ') + ellipsis;
}

interface PostcodeListPanelProps {
  listText: string;
  servedPostcodes: Set<string>;
  onChange: (listText: string) => void;
}

export function PostcodeListPanel({ listText, servedPostcodes, onChange }: PostcodeListPanelProps) {
  const { t } = useTranslation();
  const { getClipboardText } = useServices();
  const { postcodes, invalidEntries } = parsePostcodeList(listText);
  const servedCount = postcodes.filter((postcode) => servedPostcodes.has(postcode)).length;

  async function appendClipboardText() {
    onChange(`${listText}\n${await getClipboardText()}`.trim());
  }

  return (
    <Panel>
      <TextField
        label={t('staffShop.areas.listLabel')}
        hint={t('staffShop.areas.listHint')}
        error={
          listText.length > MAX_LIST_LENGTH
            ? t('common.limit.tooLong', { limit: MAX_LIST_LENGTH })
            : undefined
        }
        placeholder="47500, 47600, 46000"
        value={listText}
        onChangeText={onChange}
        keyboardType="numbers-and-punctuation"
        multiline
        minHeight={3 * sizes.field}
      />
      <Row>
        <Button
          label={t('staffShop.areas.paste')}
          icon={ClipboardPaste}
          variant="secondary"
          size="small"
          onPress={() => void appendClipboardText()}
        />
      </Row>
      {invalidEntries.length > 0 && (
        <Banner
          tone="warning"
          message={t('staffShop.areas.invalidEntries', { entries: formatEntries(invalidEntries) })}
        />
      )}
      {servedCount > 0 && <Banner message={t('staffShop.areas.existing', { count: servedCount })} />}
    </Panel>
  );
}
