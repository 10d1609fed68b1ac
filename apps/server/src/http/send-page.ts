import type { Locale } from '@salon/domain/locale';
import type { FastifyReply } from 'fastify';
import { html, type Html } from '../html';

interface Page {
  locale: Locale;
  title: string;
  content: Html;
}

/** Sends a page of text and buttons that fits a phone and needs no script. */
export function sendPage(reply: FastifyReply, { locale, title, content }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <style>
          main {
            max-width: 26rem;
            margin: 3rem auto;
            padding: 0 1rem;
            font:
              1.0625rem/1.5 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1 {
            font-size: 1.75rem;
            line-height: 1.2;
          }
          h2 {
            margin: 2rem 0 0;
            font-size: 1.125rem;
          }
          .button {
            display: block;
            box-sizing: border-box;
            width: 100%;
            margin-top: 0.75rem;
            padding: 0.75rem 1rem;
            border: 1px solid CanvasText;
            border-radius: 0.5rem;
            background: Canvas;
            color: CanvasText;
            font: inherit;
            font-weight: 600;
            text-align: center;
            text-decoration: none;
            cursor: pointer;
          }
          .button:first-of-type {
            background: CanvasText;
            color: Canvas;
          }
          .button:active {
            opacity: 0.7;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.markup);
}
