// The customer's phone, with the accounts and people to its left and the mailbox and pushes to its right.
import type { Mail } from '../mailbox';
import type { Account, Chat, PhoneMessage, StoredMedia } from '../meta/types';
import type { RecordedPush } from '../push';
import { type Html, html } from './html';

const CHANNEL_NAMES = { whatsapp: 'WhatsApp', facebook: 'Messenger', instagram: 'Instagram' };
const SHOWN_ROWS = 30;
const SHOWN_MESSAGES = 200;

function clock(at: number): string {
  return new Date(at).toLocaleTimeString('en-GB', { hour: '2-digit', minute: '2-digit' });
}

function addressOf({ kind, address }: Account): string {
  if (kind === 'facebook') return CHANNEL_NAMES[kind];
  return `${CHANNEL_NAMES[kind]} · ${kind === 'instagram' ? '@' : ''}${address}`;
}

function nameOf(chat: Chat): string {
  return chat.group?.subject ?? chat.customer.name;
}

function attachment(kind: string, media: StoredMedia): Html {
  const link = `/page/media/${media.id}`;
  if (kind === 'image' || kind === 'sticker') return html`<img src="${link}" alt="Photo">`;
  if (kind === 'video') return html`<video src="${link}" controls></video>`;
  if (kind === 'audio') return html`<audio src="${link}" controls></audio>`;
  return html`<a class="file" href="${link}" download="${media.filename}">${media.filename}</a>`;
}

function withLinks(body: string): Html {
  const parts = body.split(/(https?:\/\/\S+)/);
  const link = (url: string): Html => html`<a href="${url}" target="_blank" rel="noreferrer">${url}</a>`;
  return html`${parts.map((part, index) => (index % 2 === 1 ? link(part) : part))}`;
}

function bubble(chat: Chat, message: PhoneMessage): Html {
  const { id, from, kind, body, media, choices, quotedId, senderName, status, at } = message;
  const quoted = quotedId && chat.messages.find((other) => other.id === quotedId);
  const isPlain = kind === 'text' || kind === 'choice' || media;
  const mark = status === 'read' ? 'Read' : 'Delivered';
  return html`<li class="bubble ${from}" data-key="${id}${from === 'customer' && status}" data-testid="from-${from}">
    ${senderName && html`<b>${senderName}</b>`}
    ${quoted && html`<blockquote dir="auto">${quoted.body || quoted.kind}</blockquote>`}
    ${!isPlain && html`<span class="kind">${kind}</span>`}
    ${media && attachment(kind, media)}
    ${body && html`<p dir="auto">${withLinks(body)}</p>`}
    <small>${clock(at)} ${from === 'customer' && html`<span class="${status}">✓✓ ${mark}</span>`}</small>
    ${choices?.map((choice) => html`<button type="button" data-choice="${choice.id}">${choice.title}</button>`)}
  </li>`;
}

export function threadRows(chat: Chat | undefined): Html {
  const messages = chat?.messages.filter(({ status }) => status !== 'failed').slice(-SHOWN_MESSAGES) ?? [];
  if (chat && messages.length > 0) return html`${messages.map((message) => bubble(chat, message))}`;
  return html`<li class="empty">${chat ? 'Write the first message.' : 'Pick a customer, or invent one.'}</li>`;
}

export function peopleRows(chats: Chat[], current: Chat | undefined): Html {
  const lastAt = (chat: Chat): number => chat.messages.at(-1)?.at ?? 0;
  const recent = chats.filter(lastAt).sort((a, b) => lastAt(b) - lastAt(a));
  if (recent.length === 0) return html`<li class="empty">Nobody has written to this account yet.</li>`;
  return html`${recent.slice(0, SHOWN_ROWS).map((chat) => {
    const last = chat.messages.at(-1);
    const link = `/?${new URLSearchParams({ account: chat.accountId, chat: chat.id })}#phone`;
    return html`<li><a href="${link}" aria-current="${String(chat === current)}">
      <b dir="auto">${nameOf(chat)}</b><span dir="auto">${last?.body || last?.kind}</span></a></li>`;
  })}`;
}

export function mailRows(mails: Mail[]): Html {
  if (mails.length === 0) return html`<li class="empty">Sign-in codes and invitations arrive here.</li>`;
  return html`${mails
    .slice(-SHOWN_ROWS)
    .reverse()
    .map(
      ({ to, subject, text, code, at }) => html`<li data-key="${at}${to}"><span>${to} · ${clock(at)}</span>
        ${code && html`<button type="button" class="code" data-copy="${code}"><b>${code}</b> <i>Copy</i></button>`}
        <details><summary>${subject}</summary><p>${text}</p></details></li>`,
    )}`;
}

export function pushRows(pushes: RecordedPush[]): Html {
  if (pushes.length === 0) return html`<li class="empty">Pushes to signed-in phones are listed here.</li>`;
  return html`${pushes
    .slice(-SHOWN_ROWS)
    .reverse()
    .map(
      ({ title, message, platform }) => html`<li><span>${platform === 1 ? 'iOS' : 'Android'}</span>
        <b dir="auto">${title}</b><p dir="auto">${message}</p></li>`,
    )}`;
}

function chooser(accounts: Account[], account: Account | undefined): Html {
  const options = accounts.map(
    (one) =>
      html`<option value="${one.id}" ${one === account && 'selected'}>${addressOf(one)} · ${one.name}</option>`,
  );
  const phone = html`<label>Phone (optional)<input name="phone" type="tel" placeholder="+1 555 010 0199"
    pattern="\\D*(\\d\\D*){7,15}" title="A country code and 7 to 15 digits in all"></label>`;
  return html`<form><label>Write to<select name="account" id="account">${options}</select></label></form>
    <form action="/#phone" class="card">
      <input type="hidden" name="account" value="${account?.id}">
      <label>Name<input name="name" required maxlength="100" placeholder="Invent a customer"></label>
      ${account?.kind === 'whatsapp' && phone}
      <button class="primary" ${!account && 'disabled'}>Start chat</button>
    </form>`;
}

function phone(account: Account | undefined, chat: Chat | undefined): Html {
  return html`<main id="phone" class="${account?.kind}">
    <header><span class="avatar" aria-hidden="true">${[...(account?.name ?? '')][0]}</span>
      <div><b>${chat?.group?.subject ?? account?.name ?? 'No account yet'}</b><span>${account && addressOf(account)}</span></div>
    </header>
    ${chat && html`<p class="as">You are <bdi>${chat.customer.name}</bdi></p>`}
    <ol id="thread" aria-label="Messages" tabindex="0"></ol>
    <p id="problem" role="alert"></p>
    <form id="composer"><fieldset ${!chat && 'disabled'}>
      <label class="round" title="Attach a file">+<input id="file" type="file" aria-label="Attach a file"></label>
      ${account?.kind === 'whatsapp' && html`<button type="button" class="round" id="place" aria-label="Share a sample location" title="Share a sample location">⌖</button>`}
      <input id="text" aria-label="Message" placeholder="Message" dir="auto" autocomplete="off" maxlength="4096" autofocus>
      <button class="round primary" aria-label="Send">↑</button>
    </fieldset></form>
  </main>`;
}

export function wholePage(accounts: Account[], account: Account | undefined, chat: Chat | undefined): Html {
  return html`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><title>Customer’s phone · Team Inbox</title>
    <link rel="icon" href="data:,"><link rel="stylesheet" href="/page/style.css"></head>
    <body data-account="${account?.id}" data-chat="${chat?.id}">
    <nav><h1>Customer’s phone</h1><p class="muted">A stand-in for WhatsApp, Messenger and Instagram. Nothing leaves this machine.</p>
      ${chooser(accounts, account)}<h2>Customers</h2><ul id="people" class="card"></ul></nav>
    ${phone(account, chat)}
    <aside><h2>Mailbox</h2><ul id="mail" class="card" tabindex="0"></ul>
      <h2>Pushes</h2><ul id="pushes" class="card" tabindex="0"></ul></aside>
    <script src="/page/script.js"></script></body></html>`;
}
