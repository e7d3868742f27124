import { MALAYSIA_TIME_ZONE } from '@petik/domain';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import type { ReceivedEmail, SentPush } from './messages';
import { renderPage, renderTable } from './renderPage';

function formatTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString('en-GB', { timeZone: MALAYSIA_TIME_ZONE });
}

export function renderDashboard(emails: ReceivedEmail[], pushes: SentPush[]): string {
  const loginRows = TEST_LOGINS.map(({ description, email }) => [description, email, TEST_PASSWORD]);
  const emailRows = emails
    .toReversed()
    .map(({ receivedAt, to, subject, text }) => [formatTime(receivedAt), to, subject, text]);
  const pushRows = pushes.toReversed().map(({ sentAt, title, body }) => [formatTime(sentAt), title, body]);

  return renderPage(
    'Petik development server',
    `<h2>Test logins</h2>${renderTable(['Account', 'Email', 'Password'], loginRows)}
    <h2>Received email</h2>${renderTable(['Malaysia time', 'To', 'Subject', 'Text'], emailRows)}
    <h2>Sent pushes</h2>${renderTable(['Malaysia time', 'Title', 'Body'], pushRows)}`,
  );
}
