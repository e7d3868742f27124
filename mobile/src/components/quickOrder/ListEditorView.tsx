import { MAX_LIST_LENGTH, MAX_LIST_LINE_COUNT, type SearchIndex, validateOrderListText } from '@petik/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';

import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { orderListTextValue } from '../../store/quickOrderValues';
import { Button, Panel, Row, SectionHeading, showToast, Text, TextField } from '../ui';
import { QuickOrderFrame } from './QuickOrderFrame';

const FIELD_HEIGHT = 200;
/** A longer list scrolls inside the field, which keeps its error in view. */
const VISIBLE_LINE_COUNT = 8;

export function ListEditorView({
  onSubmit,
}: {
  onSubmit: (listText: string, searchIndex: SearchIndex) => void;
}) {
  const { t, formatNumber } = useTranslation();
  const { getClipboardText } = useServices();
  const searchIndex = useSearchIndex();
  const [listText, setListText] = usePersistedValue(orderListTextValue);

  const problem = validateOrderListText(listText);
  const messageByProblem = {
    empty: t('quickOrder.editor.empty'),
    tooManyLines: t('quickOrder.editor.tooManyLines', { limit: formatNumber(MAX_LIST_LINE_COUNT) }),
    tooManyCharacters: t('quickOrder.editor.tooManyCharacters', { limit: formatNumber(MAX_LIST_LENGTH) }),
  };

  function submitList(text: string) {
    const textProblem = validateOrderListText(text);
    if (textProblem) showToast({ tone: 'error', message: messageByProblem[textProblem] });
    else if (searchIndex) onSubmit(text, searchIndex);
  }

  /** Text that is already in the field stays, and the buyer sees both before the review. */
  async function pasteList() {
    const clipboardText = await getClipboardText();
    if (clipboardText.trim() === '') {
      showToast({ message: t('quickOrder.editor.clipboardEmpty') });
    } else if (problem === 'empty') {
      setListText(clipboardText);
      submitList(clipboardText);
    } else {
      setListText(`${listText.trimEnd()}\n${clipboardText}`);
    }
  }

  function clearList() {
    setListText('');
    showToast({
      message: t('quickOrder.editor.cleared'),
      action: { label: t('common.actions.undo'), onPress: () => setListText(listText) },
    });
  }

  const footer = (
    <Row>
      {listText !== '' && (
        <Button variant="secondary" label={t('common.actions.clear')} onPress={clearList} />
      )}
      <Button
        label={t('quickOrder.editor.check')}
        isFlexible
        isLoading={searchIndex === null}
        onPress={() => submitList(listText)}
      />
    </Row>
  );

  return (
    <QuickOrderFrame footer={footer}>
      <Panel>
        <SectionHeading title={t('quickOrder.editor.title')} />
        <Text color="textSecondary">{t('quickOrder.editor.message')}</Text>
        <Button
          variant="tonal"
          icon={ClipboardPaste}
          label={t('quickOrder.editor.paste')}
          isDisabled={searchIndex === null}
          onPress={pasteList}
        />
        <TextField
          label={t('quickOrder.editor.label')}
          placeholder={t('quickOrder.editor.placeholder')}
          value={listText}
          onChangeText={setListText}
          error={problem === null || problem === 'empty' ? undefined : messageByProblem[problem]}
          multiline
          numberOfLines={VISIBLE_LINE_COUNT}
          minHeight={FIELD_HEIGHT}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Panel>
    </QuickOrderFrame>
  );
}
