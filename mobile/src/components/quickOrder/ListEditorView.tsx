import { MAX_LIST_LENGTH, MAX_LIST_LINE_COUNT, type SearchIndex, validateOrderListText } from '@petik/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';

import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { orderListTextValue } from '../../store/quickOrderValues';
import { Button, Panel, Row, SectionHeading, showToast, Text, TextField } from '../ui';
import { QuickOrderFrame } from './QuickOrderFrame';

const FIELD_HEIGHT = 200;

export function ListEditorView({
  onSubmit,
}: {
  onSubmit: (listText: string, searchIndex: SearchIndex) => void;
}) {
  const { t, formatNumber } = useTranslation();
  const { getClipboardText } = useServices();
  const searchIndex = useSearchIndex();
  const [listText, setListText] = usePersistedValue(orderListTextValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const problem = validateOrderListText(listText);
  const messageByProblem = {
    empty: hasSubmitted ? t('quickOrder.editor.empty') : undefined,
    tooManyLines: t('quickOrder.editor.tooManyLines', { limit: formatNumber(MAX_LIST_LINE_COUNT) }),
    tooManyCharacters: t('quickOrder.editor.tooManyCharacters', { limit: formatNumber(MAX_LIST_LENGTH) }),
  };

  function submitList(text: string) {
    setHasSubmitted(true);
    if (searchIndex && validateOrderListText(text) === null) onSubmit(text, searchIndex);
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
    setHasSubmitted(false);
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
          onPress={pasteList}
        />
        <TextField
          label={t('quickOrder.editor.label')}
          placeholder={t('quickOrder.editor.placeholder')}
          value={listText}
          onChangeText={setListText}
          error={problem === null ? undefined : messageByProblem[problem]}
          multiline
          minHeight={FIELD_HEIGHT}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Panel>
    </QuickOrderFrame>
  );
}
