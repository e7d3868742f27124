import type { core } from 'zod';
import { common } from './messages/common';
import type { Translate } from './messageTypes';

function isKeyOf<Table extends object>(table: Table, key: string): key is keyof Table & string {
  return Object.hasOwn(table, key);
}

export function createErrorFormatters(t: Translate) {
  return {
    /** Describes a failure that any request can have. Other kinds get the general message. */
    formatFailure({ kind }: { kind: string }): string {
      const code = kind === 'permissionDenied' ? 'forbidden' : kind;
      return t(`common.failure.${isKeyOf(common.en.failure, code) ? code : 'unexpected'}`);
    },

    /** Translates the error code that a domain schema gives as the issue's message. */
    formatIssue(issue: core.$ZodIssue): string {
      if (isKeyOf(common.en.validation, issue.message)) return t(`common.validation.${issue.message}`);
      if (issue.code === 'too_big') {
        const key = issue.origin === 'string' ? 'common.limit.tooLong' : 'common.limit.tooMany';
        return t(key, { limit: Number(issue.maximum) });
      }
      if (issue.code === 'too_small' && issue.origin === 'string') {
        return t('common.limit.tooShort', { limit: Number(issue.minimum) });
      }
      return t('common.validation.invalid');
    },
  };
}
