import { formatDuration } from '@/core/display/formatNumber';
import type { RemoteDefinition, RemoteStatus } from '@/core/remote/protocol';
import { isActive, type RunStatus } from '@/core/session/runState';
import { openClearDialog, openExportDialog, openShareDialog } from './dialogs';
import { createButton, createElement, setText } from './dom';
import { createIcon, type IconName } from './icons';
import type { Command } from './PhoneClient';
import { SegmentedControl } from './SegmentedControl';
import { toggleTheme } from './theme';

const PLAY_APPEARANCES: Record<RunStatus, { label: string; icon: IconName; stateText: string }> = {
  idle: { label: 'Play', icon: 'play', stateText: 'Ready' },
  countdown: { label: 'Pause', icon: 'pause', stateText: 'Starting' },
  running: { label: 'Pause', icon: 'pause', stateText: 'Recording' },
  paused: { label: 'Play', icon: 'play', stateText: 'Paused' },
  finished: { label: 'Finished', icon: 'check', stateText: 'Finished' },
};

interface HeaderActions {
  sendCommand(command: Command): Promise<void>;
  selectView(viewIndex: number): void;
  getExportUrl(query: Record<string, string>): string;
}

export class Header {
  readonly node: HTMLElement;
  private readonly connectionBadge = createElement('span', { class: 'badge', role: 'status' });
  private readonly viewTabs: SegmentedControl;
  private readonly playButton = createButton({}, () => this.togglePlay());
  /** Lies over the button, not inside it, so that the running time is no part of its name. */
  private readonly playText = createElement('span', { class: 'play-text' });
  private readonly playControl = createElement(
    'div',
    { class: 'play' },
    this.playButton,
    this.playText,
  );
  /** Takes the place of the Play button for those who only watch. */
  private readonly runLabel = createElement('p', { class: 'run-label' });
  private status: RemoteStatus | null = null;

  constructor(
    { title, role, viewTitles, watchCode }: RemoteDefinition,
    private readonly actions: HeaderActions,
  ) {
    const canControl = role === 'control';
    this.viewTabs = new SegmentedControl('Views', viewTitles, actions.selectView);
    this.node = createElement(
      'header',
      {},
      createElement(
        'div',
        { class: 'title' },
        createElement('h1', {}, title),
        this.connectionBadge,
        !canControl && createElement('span', { class: 'badge' }, createIcon('eye'), 'Watch only'),
      ),
      viewTitles.length > 1 && this.viewTabs.node,
      createElement(
        'div',
        { class: 'actions' },
        canControl ? this.playControl : this.runLabel,
        canControl && createAction('Clear', 'rotateCcw', () => this.clearRun()),
        createAction('Export', 'share', () => openExportDialog(actions.getExportUrl)),
        createAction('Share', 'qrCode', () => openShareDialog(watchCode)),
        createAction('Theme', 'sunMoon', toggleTheme),
      ),
    );
  }

  setConnected(isConnected: boolean): void {
    setText(this.connectionBadge, isConnected ? 'Connected' : 'Reconnecting…');
    this.connectionBadge.dataset.tone = isConnected ? 'good' : 'warning';
  }

  showSelectedView(viewIndex: number): void {
    this.viewTabs.showSelection(viewIndex);
  }

  showStatus(status: RemoteStatus): void {
    const { state } = status;
    const { label, icon, stateText } = PLAY_APPEARANCES[state];
    if (state !== this.status?.state) {
      this.playButton.replaceChildren(createIcon(icon));
      this.playButton.setAttribute('aria-label', label);
      this.playButton.disabled = state === 'finished';
      this.playControl.dataset.state = this.runLabel.dataset.state = state;
    }
    this.status = status;
    const durationText = formatDuration(status.durationSeconds);
    setText(this.playText, state === 'idle' ? label : durationText);
    setText(this.runLabel, state === 'idle' ? stateText : `${stateText} ${durationText}`);
  }

  private togglePlay(): void {
    const cmd = this.status && isActive(this.status.state) ? 'stop' : 'start';
    void this.actions.sendCommand({ cmd });
  }

  private clearRun(): void {
    openClearDialog(() => void this.actions.sendCommand({ cmd: 'clear' }));
  }
}

function createAction(label: string, icon: IconName, onClick: () => void): HTMLElement {
  return createButton({ class: 'action' }, onClick, createIcon(icon), label);
}
