import type { PrivacyItem } from '../../../src/data/privacy';

export interface RenderedMail extends MailBlock {
  subject: string;
}

/** One part of a mail in both formats. */
interface MailBlock {
  text: string;
  html: string;
}

export const BUTTON_STYLE =
  'display:inline-block;padding:14px 28px;border-radius:28px;background:#8DC28A;color:#1A1A1A;font-weight:600;text-decoration:none';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

export function renderParagraph(text: string): MailBlock {
  return { text, html: `<p>${escapeHtml(text)}</p>` };
}

export function renderCode(code: string): MailBlock {
  return {
    text: code,
    html: `<p style="font-size:32px;font-weight:700;letter-spacing:6px">${escapeHtml(code)}</p>`,
  };
}

export function renderLink(label: string, url: string): MailBlock {
  return {
    text: `${label}: ${url}`,
    html: `<p><a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(label)}</a></p>`,
  };
}

export function renderList(heading: string, items: PrivacyItem[]): MailBlock {
  const htmlItems = items.map(
    ({ title, text }) => `<li><b>${escapeHtml(title)}.</b> ${escapeHtml(text)}</li>`,
  );
  return {
    text: [heading, ...items.map(({ title, text }) => `- ${title}. ${text}`)].join('\n'),
    html: `<h3>${escapeHtml(heading)}</h3><ul>${htmlItems.join('')}</ul>`,
  };
}

export function renderMail(subject: string, blocks: MailBlock[]): RenderedMail {
  const body = blocks.map(block => block.html).join('');
  return {
    subject,
    text: blocks.map(block => block.text).join('\n\n'),
    html: `<div style="max-width:520px;font:16px/1.5 system-ui,sans-serif"><h2>${escapeHtml(subject)}</h2>${body}</div>`,
  };
}
