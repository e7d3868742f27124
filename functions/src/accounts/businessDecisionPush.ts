import type { BusinessDecision, Locale } from '@petik/domain';

const TITLES: Record<BusinessDecision, Record<Locale, string>> = {
  approve: { en: 'Business account approved', zh: '商家账户已获批准', ms: 'Akaun perniagaan diluluskan' },
  reject: {
    en: 'Business application not approved',
    zh: '商家申请未获批准',
    ms: 'Permohonan perniagaan tidak diluluskan',
  },
  withdraw: { en: 'Wholesale prices have ended', zh: '批发价已停用', ms: 'Harga borong telah ditamatkan' },
};

const APPROVAL_BODIES: Record<Locale, string> = {
  en: 'You can now order at wholesale prices.',
  zh: '您现在可以按批发价下单了。',
  ms: 'Anda kini boleh memesan pada harga borong.',
};

export function buildBusinessDecisionPush(decision: BusinessDecision, reason: string | null, locale: Locale) {
  return { title: TITLES[decision][locale], body: reason ?? APPROVAL_BODIES[locale] };
}
