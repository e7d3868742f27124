import { noteSchema } from '@petik/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { useTranslation } from '../../i18n';
import { sizes } from '../../theme';
import { Panel, SectionHeading, TextField } from '../ui';
import { SlotPicker } from './SlotPicker';
import type { CheckoutForm } from './useCheckoutForm';

/** About one line of the field on a small phone. */
const SHORT_NOTE_LENGTH = 28;

export function DeliveryPanel({ form }: { form: CheckoutForm }) {
  const { t, formatIssue } = useTranslation();
  const { slot, note } = form.values;
  const noteIssue = noteSchema.safeParse(note).error?.issues[0];
  const isShortNote = note.length <= SHORT_NOTE_LENGTH && !note.includes('\n');

  return (
    <Panel>
      <SectionHeading title={t('checkout.delivery.title')} />
      {slot && <SlotPicker slot={slot} context={form.slotContext} onChange={form.setSlot} />}
      <TextField
        isLabelHidden
        multiline
        minHeight={isShortNote ? sizes.field : undefined}
        icon={MessageSquareText}
        label={t('checkout.delivery.note')}
        placeholder={t('checkout.delivery.note')}
        value={note}
        error={noteIssue && formatIssue(noteIssue)}
        onChangeText={form.setNote}
      />
    </Panel>
  );
}
