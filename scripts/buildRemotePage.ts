import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { DARK_PALETTE, getTint, LIGHT_PALETTE, type Palette } from '../src/ui/palette';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/core/remote/page.generated.ts');

/** Bundles remote-page/ into one HTML document, which needs no further request to draw itself. */
export async function buildRemotePage(): Promise<void> {
  const [script, rules] = await Promise.all([bundleFile('main.ts'), bundleFile('main.css')]);
  const style = [
    formatPalette(':root', LIGHT_PALETTE),
    formatPalette(':root[data-theme=dark]', DARK_PALETTE),
    rules,
  ].join('');
  const html = [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    '<title>Physics Lab</title><link rel="icon" href="data:,">',
    `<style>${style}</style></head><body>`,
    '<noscript>This page needs JavaScript.</noscript>',
    `<script>${script}</script></body></html>`,
  ].join('');
  const policy = [
    "default-src 'none'",
    `script-src ${formatHash(script)}`,
    `style-src ${formatHash(style)}`,
    "connect-src 'self'",
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

  await writeFile(
    OUTPUT_PATH,
    `export const PAGE_HTML: string = ${JSON.stringify(html)};\n` +
      `export const CONTENT_SECURITY_POLICY: string = ${JSON.stringify(policy)};\n`,
  );
}

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PROJECT_DIRECTORY, 'remote-page', fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome105', 'firefox110', 'safari16'],
    loader: { '.svg': 'text', '.woff2': 'dataurl' },
  });
  return outputFiles[0].text;
}

/** Declares each color as a CSS variable: `--card`, `--accentTint`, `--series0` and so on. */
function formatPalette(selector: string, { isDark, series, ...colors }: Palette): string {
  const declarations = [
    `color-scheme:${isDark ? 'dark' : 'light'}`,
    ...Object.entries(colors).map(
      ([name, color]) => `--${name}:${color};--${name}Tint:${getTint(color)}`,
    ),
    ...series.map((color, index) => `--series${index}:${color}`),
  ];
  return `${selector}{${declarations.join(';')}}`;
}

function formatHash(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}
