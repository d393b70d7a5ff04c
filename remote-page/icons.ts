import camera from 'lucide-static/icons/camera.svg';
import check from 'lucide-static/icons/check.svg';
import circleCheck from 'lucide-static/icons/circle-check.svg';
import circleDashed from 'lucide-static/icons/circle-dashed.svg';
import eye from 'lucide-static/icons/eye.svg';
import maximize from 'lucide-static/icons/maximize-2.svg';
import minimize from 'lucide-static/icons/minimize-2.svg';
import pause from 'lucide-static/icons/pause.svg';
import play from 'lucide-static/icons/play.svg';
import qrCode from 'lucide-static/icons/qr-code.svg';
import rotateCcw from 'lucide-static/icons/rotate-ccw.svg';
import share from 'lucide-static/icons/share.svg';
import smartphone from 'lucide-static/icons/smartphone.svg';
import sunMoon from 'lucide-static/icons/sun-moon.svg';
import triangleAlert from 'lucide-static/icons/triangle-alert.svg';
import wifiOff from 'lucide-static/icons/wifi-off.svg';
import x from 'lucide-static/icons/x.svg';
import zoomIn from 'lucide-static/icons/zoom-in.svg';
import zoomOut from 'lucide-static/icons/zoom-out.svg';
import { createButton, createElement } from './dom';

const ICONS = {
  camera,
  check,
  circleCheck,
  circleDashed,
  eye,
  maximize,
  minimize,
  pause,
  play,
  qrCode,
  rotateCcw,
  share,
  smartphone,
  sunMoon,
  triangleAlert,
  wifiOff,
  x,
  zoomIn,
  zoomOut,
};

export type IconName = keyof typeof ICONS;

export function createIcon(name: IconName): HTMLElement {
  const icon = createElement('span', { class: 'icon', 'aria-hidden': 'true' });
  icon.innerHTML = ICONS[name];
  return icon;
}

export function createIconButton(
  label: string,
  icon: IconName,
  onClick: () => void,
): HTMLButtonElement {
  const attributes = { class: 'icon-button', 'aria-label': label, title: label };
  return createButton(attributes, onClick, createIcon(icon));
}
