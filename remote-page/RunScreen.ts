import type { Range } from '@/core/display/graph/decimateTrace';
import type { RemoteDefinition, RemoteStatus, ViewReply } from '@/core/remote/protocol';
import { Banner } from './Banner';
import { createElement, setText } from './dom';
import { Header } from './Header';
import type { Command, Denial, PhoneClient, PollResult } from './PhoneClient';
import { ViewPanel } from './ViewPanel';

const POLL_INTERVAL_MILLISECONDS = 500;

/** Polls the phone and shows one view of its experiment, until the phone refuses the code. */
export class RunScreen {
  readonly node = createElement('div', { class: 'run-screen' });
  private readonly main = createElement('main');
  private readonly countdown = createElement('div', { class: 'countdown', role: 'timer' });
  private readonly connectionBanner = new Banner('wifiOff');
  private readonly problemBanner = new Banner('triangleAlert');
  private readonly refusalBanner = new Banner('triangleAlert', { isDismissible: true });
  private header: Header | null = null;
  private panel: ViewPanel | null = null;
  private definition: RemoteDefinition | null = null;
  private status: RemoteStatus | null = null;
  /** Why the phone refused the latest command; '' if it did not. */
  private refusalText = '';
  private viewIndex = 0;
  /** The index of the view that `panel` shows, which lags behind `viewIndex` by one poll. */
  private shownViewIndex = -1;
  /** By element index. */
  private readonly zoomRanges = new Map<number, Range>();
  /** Identifies the latest poll, so that the reply to an earlier one is ignored. */
  private pollCount = 0;
  private pollTimer = 0;

  constructor(
    private readonly client: PhoneClient,
    private readonly onDenied: (denial: Denial, wasConnected: boolean) => void,
  ) {
    const banners = [this.connectionBanner, this.problemBanner, this.refusalBanner];
    this.main.append(...banners.map((banner) => banner.node));
    this.node.append(this.main);
    void this.pollView();
  }

  private async pollView(): Promise<void> {
    clearTimeout(this.pollTimer);
    const pollId = ++this.pollCount;
    const startTime = performance.now();
    const knownSession = this.shownViewIndex === this.viewIndex ? this.definition?.session : '';
    const result = await this.client.fetchView({
      view: String(this.viewIndex),
      session: knownSession ?? '',
      zoom: [...this.zoomRanges].map(([index, range]) => [index, ...range].join(':')).join(','),
    });
    if (pollId !== this.pollCount) return;
    if (result.type === 'wrongCode' || result.type === 'rateLimited') {
      this.panel?.dispose();
      return this.onDenied(result, this.definition !== null);
    }
    const delay = POLL_INTERVAL_MILLISECONDS - (performance.now() - startTime);
    this.pollTimer = window.setTimeout(() => void this.pollView(), delay);
    this.showResult(result);
  }

  /** Polls at once, after the user has changed something. */
  private refreshView(): void {
    this.client.invalidateView();
    void this.pollView();
  }

  private showResult(result: PollResult): void {
    if (result.type === 'reply') this.showReply(result.reply);
    if (result.type === 'invalidQuery') {
      // The phone now serves another experiment, which has fewer views.
      this.viewIndex = 0;
      this.zoomRanges.clear();
    }
    const isConnected = result.type !== 'unreachable';
    this.node.classList.toggle('is-disconnected', !isConnected);
    this.header?.setConnected(isConnected);
    if (isConnected) return this.connectionBanner.hide();
    this.connectionBanner.show({
      title: 'Lost contact with the phone',
      message:
        'Trying again. Check that the app is open, remote access is on and both are on the same Wi-Fi.',
    });
  }

  private showReply({ definition, status, elements }: ViewReply): void {
    if (definition) this.showDefinition(definition);
    if (this.status && status.generation !== this.status.generation) this.zoomRanges.clear();
    const isRefusalRepeated = status.problem && this.refusalText.startsWith(status.problem.title);
    if (isRefusalRepeated || status.state !== this.status?.state) this.refusalBanner.hide();
    this.status = status;

    this.header?.showStatus(status);
    this.panel?.update(elements, status);
    if (status.problem) this.problemBanner.show(status.problem);
    else this.problemBanner.hide();
    const isCountingDown = status.state === 'countdown';
    setText(this.countdown, isCountingDown ? String(Math.ceil(status.countdownSeconds) || 1) : '');
  }

  private showDefinition(definition: RemoteDefinition): void {
    const sendCommand = (command: Command): Promise<void> => this.sendCommand(command);
    if (definition.session !== this.definition?.session) {
      document.title = `${definition.title} · Physics Lab`;
      this.header?.node.remove();
      this.header = new Header(definition, {
        sendCommand,
        selectView: (viewIndex) => this.selectView(viewIndex),
        getExportUrl: (query) => this.client.getUrl('export', query),
      });
      this.node.prepend(this.header.node);
    }
    this.definition = definition;
    this.shownViewIndex = this.viewIndex;
    this.header?.showSelectedView(this.viewIndex);

    this.zoomRanges.clear();
    this.panel?.dispose();
    this.panel = new ViewPanel(definition.view, {
      canControl: definition.role === 'control',
      sendCommand: (command) => sendCommand({ ...command, view: String(this.shownViewIndex) }),
      getZoom: (index) => this.zoomRanges.get(index) ?? null,
      setZoom: (index, range) => this.setZoom(index, range),
    });
    this.panel.node.setAttribute('aria-label', definition.viewTitles[this.viewIndex]);
    this.main.append(this.panel.node, this.countdown);
  }

  private selectView(viewIndex: number): void {
    this.viewIndex = viewIndex;
    this.zoomRanges.clear();
    this.refreshView();
  }

  private setZoom(elementIndex: number, range: Range | null): void {
    if (range) this.zoomRanges.set(elementIndex, range);
    else this.zoomRanges.delete(elementIndex);
    this.refreshView();
  }

  private async sendCommand(command: Command): Promise<void> {
    const outcome = await this.client.sendCommand(command);
    this.refusalText = outcome.result ? '' : outcome.error;
    if (outcome.result) this.refusalBanner.hide();
    else this.refusalBanner.show({ title: "That didn't work", message: outcome.error });
    if (this.node.isConnected) this.refreshView();
  }
}
