import { type Locale, MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '@petik/domain';

import type { EmailMessage } from '../core/dependencies';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const TEXT_BY_LOCALE = {
  en: {
    subject: 'is your Petik code',
    heading: 'Your sign-in code',
    instruction: `Enter this code in the Petik app. It works once, for ${LIFETIME_MINUTES} minutes.`,
    warning:
      'Never share it: our staff will not ask for it. If you did not ask for a code, ignore this email.',
    tagline: 'From the farm to your kitchen, every morning.',
  },
  zh: {
    subject: '是您的 Petik 验证码',
    heading: '您的登录验证码',
    instruction: `请在 Petik 应用中输入此验证码。${LIFETIME_MINUTES} 分钟内有效，只能使用一次。`,
    warning: '请勿告诉任何人，我们的员工不会向您索取验证码。如果这不是您本人的操作，请忽略此邮件。',
    tagline: '每天清晨，从农场直送您的厨房。',
  },
  ms: {
    subject: 'ialah kod Petik anda',
    heading: 'Kod log masuk anda',
    instruction: `Masukkan kod ini dalam aplikasi Petik. Kod sah selama ${LIFETIME_MINUTES} minit, untuk sekali guna.`,
    warning:
      'Jangan kongsi kod ini: kakitangan kami tidak akan memintanya. Jika anda tidak meminta kod, abaikan e-mel ini.',
    tagline: 'Dari ladang ke dapur anda, setiap pagi.',
  },
} satisfies Record<Locale, Record<string, string>>;

/** Mail clients need tables and inline styles. No user input reaches the markup. */
function renderHtml(code: string, locale: Locale): string {
  const { heading, instruction, warning, tagline } = TEXT_BY_LOCALE[locale];
  return `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${heading}</title></head>
<body style="margin:0;padding:24px 12px;background:#F0F2EC;color:#182017;font-family:Manrope,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
    <tr><td style="padding:28px;background:#17532A;border-radius:28px 28px 0 0">
      <div style="color:#FFFFFF;font-size:32px;font-weight:800">Petik</div>
      <div style="margin-top:4px;color:#D5EBCF;font-size:14px">${tagline}</div>
    </td></tr>
    <tr><td style="padding:28px;background:#FFFFFF;border-radius:0 0 28px 28px">
      <h1 style="margin:0 0 8px;font-size:22px">${heading}</h1>
      <p style="margin:0;color:#5B6658;font-size:16px;line-height:24px">${instruction}</p>
      <p style="margin:24px 0;padding:20px 0;background:#E5F3E2;border-radius:18px;color:#1C6526;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;color:#5B6658;font-size:13px;line-height:20px">${warning}</p>
    </td></tr>
  </table>
</body>
</html>`;
}

export function buildSignInEmail(input: { email: string; code: string; locale: Locale }): EmailMessage {
  const { email, code, locale } = input;
  const { subject, heading, instruction, warning } = TEXT_BY_LOCALE[locale];
  return {
    to: email,
    subject: `${code} ${subject}`,
    text: [heading, code, instruction, warning].join('\n\n'),
    html: renderHtml(code, locale),
  };
}
