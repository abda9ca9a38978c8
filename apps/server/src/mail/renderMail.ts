import escapeHtml from 'escape-html';

import type { Mail } from './mailer';

export function renderText({ paragraphs, link }: Mail): string {
  return (link ? [...paragraphs, `${link.label}: ${link.url}`] : paragraphs).join('\n\n');
}

export function renderHtml({ subject, paragraphs, link }: Mail): string {
  const blocks = paragraphs.map((text) => escapeHtml(text).replaceAll('\n', '<br>'));
  if (link) blocks.push(`<a href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a>`);
  return [
    '<!doctype html>',
    '<html lang="en"><body style="font-family: sans-serif; line-height: 1.5; max-width: 36em">',
    `<h2>${escapeHtml(subject)}</h2>`,
    ...blocks.map((block) => `<p>${block}</p>`),
    '</body></html>',
  ].join('\n');
}
