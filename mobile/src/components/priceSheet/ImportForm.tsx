import {
  MAX_PRICE_SHEET_BYTES,
  MAX_PRICE_SHEET_ROW_COUNT,
  type ImportedPriceSheet,
  type ImportFileError,
} from '@petik/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, Panel, Row, SectionHeading, Text, TextField } from '../ui';

/** Phones report CSV files under many types, so the server decides by content. */
const ANY_MIME_TYPE = '*/*';
const PASTE_FIELD_HEIGHT = 132;
const TOO_LARGE: ImportFileError = { kind: 'fileRejected', errorCode: 'fileTooLarge', rowNumber: null };

type ImportSource = 'file' | 'text';

interface ImportFormProps {
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onImported: (sheet: ImportedPriceSheet) => void;
}

export function ImportForm({ pastedText, onChangePastedText, onImported }: ImportFormProps) {
  const { t, formatNumber } = useTranslation();
  const { callFunction, pickFile, getClipboardText, crashReporter } = useServices();
  const [rejection, setRejection] = useState<{ source: ImportSource; error: ImportFileError } | null>(null);
  const limits = {
    rowCount: formatNumber(MAX_PRICE_SHEET_ROW_COUNT),
    size: MAX_PRICE_SHEET_BYTES / 1024 ** 2,
  };

  function handleResult(
    source: ImportSource,
    result: ImportedPriceSheet | ImportFileError | { kind: 'cancelled' },
  ) {
    setRejection(result.kind === 'fileRejected' ? { source, error: result } : null);
    if (result.kind === 'ok') onImported(result);
  }

  const fileImport = useMutation(
    async () => {
      const file = await pickFile({ mimeTypes: [ANY_MIME_TYPE], maxByteCount: MAX_PRICE_SHEET_BYTES });
      if (file.kind === 'ok') return callFunction('importPriceSheet', { kind: 'file', base64: file.base64 });
      return file.kind === 'fileTooLarge' ? TOO_LARGE : file;
    },
    (result) => handleResult('file', result),
  );
  const textImport = useMutation(
    async (text: string) =>
      text.length > MAX_PRICE_SHEET_BYTES
        ? TOO_LARGE
        : callFunction('importPriceSheet', { kind: 'text', text }),
    (result) => handleResult('text', result),
  );

  function describeRejection(source: ImportSource): string | undefined {
    if (rejection?.source !== source) return undefined;
    const { errorCode, rowNumber } = rejection.error;
    return t(`priceImport.fileErrors.${errorCode}`, { ...limits, rowNumber: rowNumber ?? '' });
  }
  const fileErrorMessage = describeRejection('file');

  return (
    <>
      <Panel>
        <SectionHeading title={t('priceImport.fileTitle')} />
        <Text color="textSecondary">{t('priceImport.fileDetail', limits)}</Text>
        {fileErrorMessage !== undefined && <Banner tone="danger" message={fileErrorMessage} />}
        <Button
          icon={FileUp}
          label={t('priceImport.chooseFile')}
          isLoading={fileImport.isSubmitting}
          onPress={() => void fileImport.submit()}
        />
      </Panel>
      <Panel>
        <SectionHeading title={t('priceImport.pasteTitle')} />
        <TextField
          multiline
          minHeight={PASTE_FIELD_HEIGHT}
          numberOfLines={6}
          label={t('priceImport.pasteLabel')}
          placeholder={t('priceImport.pasteExample')}
          value={pastedText}
          onChangeText={onChangePastedText}
          error={describeRejection('text')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Row>
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label={t('priceImport.paste')}
            onPress={() => void getClipboardText().then(onChangePastedText, crashReporter.record)}
          />
          <Button
            isFlexible
            variant="tonal"
            label={t('priceImport.readRows')}
            isDisabled={pastedText.trim() === ''}
            isLoading={textImport.isSubmitting}
            onPress={() => void textImport.submit(pastedText)}
          />
        </Row>
      </Panel>
      <Panel>
        <Banner message={t('priceImport.help')} />
      </Panel>
    </>
  );
}
