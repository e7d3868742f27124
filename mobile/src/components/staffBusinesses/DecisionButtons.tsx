import {
  BUSINESS_DECISIONS_BY_STATUS,
  type BusinessProfile,
  type CallableRequest,
  rejectionReasonSchema,
} from '@petik/domain';
import { useState } from 'react';
import { z } from 'zod';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import {
  Button,
  Column,
  FormTextField,
  Row,
  Sheet,
  SheetDiscardGuard,
  showToast,
  Text,
  useForm,
} from '../ui';

const reasonFormSchema = z.object({ reason: rejectionReasonSchema });

type Refusal = { decision: 'reject' | 'withdraw'; userId: string; appliedAt: number };

interface ReasonFormProps {
  decision: Refusal['decision'];
  isSubmitting: boolean;
  onSubmit: (reason: string) => Promise<void>;
}

function ReasonForm({ decision, isSubmitting, onSubmit }: ReasonFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    schema: reasonFormSchema,
    onSubmit: ({ reason }) => onSubmit(reason),
  });

  return (
    <Column gap="lg">
      <Text color="textSecondary">{t(`staffBusinesses.consequence.${decision}`)}</Text>
      <FormTextField
        form={form}
        name="reason"
        label={t('staffBusinesses.reason')}
        hint={t('staffBusinesses.reasonHint')}
        multiline
      />
      <Button
        variant="danger"
        label={t(`staffBusinesses.decision.${decision}`)}
        isLoading={isSubmitting}
        onPress={form.submitForm}
      />
      <SheetDiscardGuard hasUnsavedEdits={form.dirty} />
    </Column>
  );
}

export function DecisionButtons({ business }: { business: BusinessProfile }) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { userId, appliedAt, companyName, status } = business;
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  const review = useMutation(
    (request: CallableRequest<'reviewBusiness'>) => callFunction('reviewBusiness', request),
    ({ kind }, { decision }) => {
      setRefusal(null);
      if (kind === 'ok') {
        showToast({
          tone: 'success',
          message: t(`staffBusinesses.decided.${decision}`, { name: companyName }),
        });
      } else {
        const messageKey = kind === 'applicationChanged' ? 'applicationChanged' : 'missingTitle';
        showToast({ tone: 'error', message: t(`staffBusinesses.${messageKey}`) });
      }
    },
  );

  const decisions = BUSINESS_DECISIONS_BY_STATUS[status];
  const refusalDecision = decisions.find((decision) => decision !== 'approve');
  const canApprove = decisions.includes('approve');

  return (
    <Row>
      {refusalDecision && (
        <Button
          variant="danger"
          label={t(`staffBusinesses.decision.${refusalDecision}`)}
          isFlexible={!canApprove}
          isDisabled={review.isSubmitting}
          onPress={() => setRefusal({ decision: refusalDecision, userId, appliedAt })}
        />
      )}
      {canApprove && (
        <Button
          label={t('staffBusinesses.decision.approve')}
          isFlexible
          isLoading={review.isSubmitting && refusal === null}
          onPress={() => void review.submit({ decision: 'approve', userId, appliedAt })}
        />
      )}
      <Sheet
        isOpen={refusal !== null}
        onClose={() => setRefusal(null)}
        title={t(`staffBusinesses.decision.${refusal?.decision ?? 'reject'}`)}
        subtitle={companyName}
      >
        {refusal && (
          <ReasonForm
            decision={refusal.decision}
            isSubmitting={review.isSubmitting}
            onSubmit={(reason) => review.submit({ ...refusal, reason })}
          />
        )}
      </Sheet>
    </Row>
  );
}
