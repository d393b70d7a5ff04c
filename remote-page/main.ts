import { createCodeScreen } from './codeScreen';
import { type Denial, PhoneClient } from './PhoneClient';
import { RunScreen } from './RunScreen';
import { initializeTheme } from './theme';

const CODE_KEY = 'code';

/** Takes the code out of the address bar, which is on the projector. A reload keeps it. */
function takeCode(): string {
  const pathCode = location.pathname.split('/').find(Boolean);
  const code = pathCode ?? new URLSearchParams(location.search).get('code');
  history.replaceState(null, '', '/');
  return code ?? sessionStorage.getItem(CODE_KEY) ?? '';
}

function showRunScreen(code: string): void {
  sessionStorage.setItem(CODE_KEY, code);
  const screen = new RunScreen(new PhoneClient(code), (denial, wasConnected) => {
    sessionStorage.removeItem(CODE_KEY);
    document.title = 'Physics Lab';
    const codeScreen = createCodeScreen(describeDenial(denial, code, wasConnected), showRunScreen);
    document.body.replaceChildren(codeScreen);
    codeScreen.querySelector('input')?.focus();
  });
  document.body.replaceChildren(screen.node);
}

function describeDenial(denial: Denial, code: string, wasConnected: boolean): string {
  if (denial.type === 'rateLimited') {
    return `Too many wrong codes. Try again in ${denial.retrySeconds} seconds.`;
  }
  if (code === '') return '';
  return wasConnected
    ? 'Remote access was restarted on the phone, so there is a new code.'
    : "That code isn't right. Check it on the phone: it changes each time remote access is turned on.";
}

initializeTheme();
const initialCode = takeCode();
// A canvas does not redraw its labels when a font arrives later.
void document.fonts.load('1em Inter').finally(() => showRunScreen(initialCode));
