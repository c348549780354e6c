import { html } from '@phone-shop/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

export interface InboxMessage {
  channel: 'mail' | 'sms' | 'push';
  recipient: string;
  title: string;
  text: string;
}

/** The messages that the fake senders accepted, newest first. */
export type Inbox = InboxMessage[];

const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;

function renderInbox(inbox: Inbox): string {
  const articles = inbox.map(
    ({ channel, recipient, title, text }) =>
      html`<article>
        <small>${channel} → ${recipient}</small>
        <h2>${title}</h2>
        <p>${text}</p>
      </article>`,
  );
  return html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <meta http-equiv="refresh" content="5" />
    <title>Dev inbox</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 15px/1.4 system-ui;
      }
      body {
        max-width: 40rem;
        margin: 2rem auto;
        padding: 0 1rem;
      }
      article {
        margin: 1rem 0;
        padding: 1rem;
        border: 1px solid #8884;
        border-radius: 1rem;
      }
      h2,
      p {
        margin: 0.25rem 0;
        font-size: inherit;
        white-space: pre-wrap;
      }
    </style>
    <h1>Dev inbox</h1>
    ${inbox.length > 0 ? articles : html`<p>No e-mail, SMS or push message has been sent yet.</p>`}`.toString();
}

async function requireLoopback(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (!LOOPBACK_ADDRESS_PATTERN.test(request.socket.remoteAddress ?? '')) {
    await reply.code(404).send();
  }
}

export function registerInbox(app: FastifyInstance, inbox: Inbox): void {
  app.get('/dev/inbox', { onRequest: requireLoopback }, (_request, reply) =>
    reply.type('text/html').send(renderInbox(inbox)),
  );
  app.get('/dev/inbox.json', { onRequest: requireLoopback }, () => inbox);
}
