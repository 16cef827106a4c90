// Lays a mail out as plain text and as HTML. Mail readers need tables and
// inline styles, and load no images, so there are none.

import {
  darkPalette as dark,
  lightPalette as light,
} from '@shiftline/shared/look/tokens';
import type { Language } from '@shiftline/shared/words/languages';
import { phrase } from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';
import type { Mail } from '../../context';
import type { MailContent, PlainText, Recipient } from './mailContent';
import { fitToSms, inSmsAlphabet } from './sms';

interface Link {
  label: string;
  url: string;
}

const FONT = "Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif";

const escape = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const paragraph = (text: string) =>
  `<p style="margin:16px 0 0">${escape(text).replaceAll('\n', '<br>')}</p>`;

const listRow = (text: string, index: number) =>
  index === 0
    ? `<p style="margin:16px 0 0;font-weight:600">${escape(text)}</p>`
    : `<p class="row" style="margin:10px 0 0;padding:10px 0 0;border-top:1px solid ${light.line}">${escape(text)}</p>`;

const codeBox = (code: string) =>
  `<p class="code" style="margin:16px 0 0;padding:16px;border-radius:12px;text-align:center;font-size:34px;font-weight:700;letter-spacing:8px;background:${light.accentTint};color:${light.accent}">${escape(code)}</p>`;

const button = ({ label, url }: Link) =>
  `<p style="margin:24px 0 0"><a href="${escape(url)}" style="display:inline-block;padding:13px 24px;border-radius:12px;font-weight:600;text-decoration:none;background:${light.accentFill};color:${light.onFill}">${escape(label)}</a></p>`;

const page = (
  content: MailContent<string>,
  link: Link | undefined,
  smallPrint: string,
  language: Language
) => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escape(content.subject)}</title>
<style>
@media (prefers-color-scheme: dark) {
  body { background: ${dark.page} !important }
  .card { background: ${dark.card} !important; color: ${dark.text} !important }
  .code { background: ${dark.accentTint} !important }
  .code, .name { color: ${dark.accent} !important }
  .row { border-color: ${dark.line} !important }
  .small { color: ${dark.muted} !important }
}
</style>
</head>
<body style="margin:0;padding:24px 16px;background:${light.page}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font:16px/1.5 ${FONT}">
<tr><td class="name" style="padding:0 24px 16px;font-size:20px;font-weight:700;color:${light.accent}">Shiftline</td></tr>
<tr><td class="card" style="padding:24px;border-radius:16px;background:${light.card};color:${light.text}">
<h1 style="margin:0;font-size:22px;line-height:1.3">${escape(content.heading)}</h1>
${content.code ? codeBox(content.code) : ''}
${content.paragraphs.map(content.isList ? listRow : paragraph).join('\n')}
${link ? button(link) : ''}
</td></tr>
<tr><td class="small" style="padding:16px 24px 0;font-size:13px;color:${light.muted}">${escape(smallPrint)}</td></tr>
</table>
</body>
</html>`;

export function renderMail(
  content: MailContent | PlainText,
  { email, fullName, organisation, language }: Recipient,
  publicUrl: string
): Mail {
  if ('text' in content) {
    const text = word(content.text, language);
    const ending = content.endingIfCut && word(content.endingIfCut, language);
    return {
      to: email,
      subject: '',
      text: ending ? fitToSms(text, ending) : inSmsAlphabet(text),
    };
  }
  const { code, isList, footnote = '' } = content;
  const subject = word(content.subject, language);
  const heading = word(content.heading, language);
  const paragraphs = content.paragraphs
    .map(text => word(text, language))
    .flatMap(text => (isList ? text.split(/\n+/) : text));
  const link = content.link && {
    label: word(content.link.label, language),
    url: `${publicUrl}/portal${content.link.path}`,
  };
  const sentTo = phrase('mail.sentTo', { name: fullName, organisation });
  const smallPrint =
    `${word(footnote, language)} ${word(sentTo, language)}`.trim();
  const worded = { subject, heading, code, paragraphs, isList };
  const parts = [
    heading,
    code,
    ...paragraphs,
    link && `${link.label}: ${link.url}`,
    smallPrint,
  ];
  return {
    to: email,
    subject: subject.replace(/\s+/g, ' '),
    text: parts.filter(Boolean).join('\n\n'),
    html: page(worded, link, smallPrint, language),
  };
}
