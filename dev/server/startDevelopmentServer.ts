import { once } from 'node:events';
import express from 'express';
import { PAYMENT_PAGE_PATH, PORTS } from '../settings';
import { createPaymentRouter } from './createPaymentRouter';
import type { PushRequest, ReceivedEmail, SentPush } from './messages';
import { renderDashboard } from './renderDashboard';
import { startInbox } from './startInbox';

/** Serves the dashboard, the JSON endpoints and the fake e-wallet page, and receives email over SMTP. */
export async function startDevelopmentServer(listenHost: string): Promise<void> {
  const emails: ReceivedEmail[] = [];
  const pushes: SentPush[] = [];

  await startInbox((email) => {
    emails.push(email);
    console.log(`Email to ${email.to}: ${email.code ? `sign-in code ${email.code}` : email.subject}`);
  });

  const application = express().use(PAYMENT_PAGE_PATH, createPaymentRouter());

  application.get('/', (_request, response) => {
    response.send(renderDashboard(emails, pushes));
  });

  application.get('/api/emails', ({ query }, response) => {
    response.json(emails.filter((email) => !query.to || email.to === query.to));
  });

  application.get('/api/pushes', ({ query }, response) => {
    const matchingPushes = pushes
      .slice(Number(query.afterId ?? 0))
      .filter((push) => !query.token || push.token === query.token)
      .filter((push) => !query.orderId || push.orderId === query.orderId);
    // The browser preview polls this from its own origin.
    response.set('Access-Control-Allow-Origin', '*').json(matchingPushes);
  });

  application.post('/api/pushes', express.json(), (request, response) => {
    pushes.push({ ...(request.body as PushRequest), id: pushes.length + 1, sentAt: Date.now() });
    response.sendStatus(204);
  });

  await once(application.listen(PORTS.developmentServer, listenHost), 'listening');
}
