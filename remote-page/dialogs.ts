import { createQrPath } from '@/core/remote/createQrPath';
import { formatRemoteUrl } from '@/core/remote/protocol';
import { LIGHT_PALETTE } from '@/ui/palette';
import { createButton, createElement, createSvgElement } from './dom';
import { createIconButton } from './icons';

const EXPORT_CHOICES: { label: string; hint: string; query: Record<string, string> }[] = [
  { label: 'Excel (XLSX)', hint: 'One sheet per view', query: { format: 'xlsx' } },
  { label: 'CSV', hint: 'Decimal point: 9.81', query: { format: 'csv', decimal: 'point' } },
  { label: 'CSV', hint: 'Decimal comma: 9,81', query: { format: 'csv', decimal: 'comma' } },
  { label: 'TSV', hint: 'Tab-separated text', query: { format: 'tsv' } },
];

export function openClearDialog(onConfirm: () => void): void {
  const dialog = openDialog(
    'Clear this run?',
    createElement(
      'p',
      { class: 'secondary' },
      'The measurements on the phone will be deleted. Your settings, kept points and saved runs stay.',
    ),
    createElement(
      'div',
      { class: 'dialog-actions' },
      createButton({ class: 'button', autofocus: '' }, () => dialog.close(), 'Cancel'),
      createButton({ class: 'button destructive' }, confirmClear, 'Clear run'),
    ),
  );

  function confirmClear(): void {
    dialog.close();
    onConfirm();
  }
}

export function openExportDialog(getUrl: (query: Record<string, string>) => string): void {
  // Buttons instead of links: a browser shows a link's address, and so the code, on hover.
  const buttons = EXPORT_CHOICES.map(({ label, hint, query }) =>
    createButton(
      { class: 'button export-choice' },
      () => {
        createElement('a', { href: getUrl(query), download: '' }).click();
        dialog.close();
      },
      label,
      createElement('span', { class: 'secondary' }, hint),
    ),
  );
  const dialog = openDialog('Export', ...buttons);
}

export function openShareDialog(watchCode: string): void {
  const url = formatRemoteUrl(location.host, watchCode);
  const { size, data } = createQrPath(url);
  const dialog = openDialog(
    'Follow along',
    createSvgElement(
      'svg',
      { viewBox: `0 0 ${size} ${size}`, role: 'img', 'aria-label': `QR code for ${url}` },
      createSvgElement('rect', { width: size, height: size, rx: 1.5, fill: LIGHT_PALETTE.card }),
      createSvgElement('path', { d: data, fill: LIGHT_PALETTE.text }),
    ),
    createElement(
      'p',
      { class: 'address' },
      `${location.host}/`,
      createElement('span', {}, watchCode),
    ),
    createElement(
      'p',
      { class: 'secondary' },
      "Scan this on the same Wi-Fi to watch and download the data. It can't change anything.",
    ),
  );
  dialog.classList.add('share-dialog');
}

function openDialog(title: string, ...children: Element[]): HTMLDialogElement {
  const dialog = createElement('dialog', { 'aria-label': title });
  const closeButton = createIconButton('Close', 'x', () => dialog.close());
  const heading = createElement('div', { class: 'card-header' });
  heading.append(createElement('h2', {}, title), closeButton);
  dialog.append(createElement('div', { class: 'dialog-content' }, heading, ...children));
  // The content fills the dialog, so only a click on the backdrop has the dialog as its target.
  dialog.addEventListener('click', ({ target }) => target === dialog && dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}
