import { CODE_LENGTH } from '@/core/remote/protocol';
import { createElement } from './dom';
import { createIcon } from './icons';

/** `errorText` is '' before the first attempt. */
export function createCodeScreen(errorText: string, onSubmit: (code: string) => void): HTMLElement {
  const input = createElement('input', {
    id: 'code',
    class: 'code-input',
    required: '',
    minlength: CODE_LENGTH,
    maxlength: CODE_LENGTH,
    autocomplete: 'off',
    autocapitalize: 'none',
    spellcheck: 'false',
    'aria-invalid': String(errorText !== ''),
    'aria-describedby': 'code-error',
  });
  const form = createElement(
    'form',
    { class: 'card code-form' },
    createElement('div', { class: 'emblem' }, createIcon('smartphone')),
    createElement('h1', {}, 'Connect to Physics Lab'),
    createElement(
      'p',
      { class: 'secondary' },
      'On the phone, open Remote. The access code is the last six characters of the address.',
    ),
    createElement('label', { for: 'code' }, 'Access code'),
    input,
    createElement('p', { id: 'code-error', class: 'error', role: 'alert' }, errorText),
    createElement('button', { class: 'button primary' }, 'Connect'),
  );
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    onSubmit(input.value.trim());
  });
  return createElement('main', { class: 'centered-screen' }, form);
}
