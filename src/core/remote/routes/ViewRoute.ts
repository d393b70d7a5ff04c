import { strToU8 } from 'fflate';
import type { Unsubscribe } from '../../common/Emitter';
import type { Range } from '../../display/graph/decimateTrace';
import { getElementLabel, getElementUnit } from '../../display/readouts';
import { getViewName } from '../../experiment/views';
import { describeProblem } from '../../session/describeProblem';
import type { RunSession } from '../../session/RunSession';
import { HttpError, type HttpRequest, type HttpResponse, JSON_HEADERS } from '../http/messages';
import type { RemoteDefinition, RemoteStatus, Role } from '../protocol';
import { ViewModel } from '../ViewModel';

/** Bounds the memory that zooming clients use while the run is paused. */
const MAX_CACHED_BODY_COUNT = 64;
const EMPTY_BODY = new Uint8Array(0);

/**
 * `GET /view?view=<index>&session=<id>&zoom=<element index>:<xMin>:<xMax>,…`. A reply is prepared
 * once per change of the session, and shared by all clients that ask the same.
 */
export class ViewRoute {
  readonly dispose: Unsubscribe;
  private readonly models: ViewModel[];
  private readonly bodies = new Map<string, Uint8Array>();
  private revision = 0;

  constructor(
    private readonly session: RunSession,
    private readonly identity: Pick<RemoteDefinition, 'session' | 'watchCode'>,
  ) {
    this.models = session.run.experiment.views.map((view) => new ViewModel(view, session.run));
    this.dispose = session.subscribe(() => {
      this.revision += 1;
      this.bodies.clear();
    });
  }

  handleRequest({ parameters, headers }: HttpRequest, role: Role): HttpResponse {
    const viewText = parameters.get('view') || '0';
    const model: ViewModel | undefined = this.models[Number(viewText)];
    if (!model) {
      const message = `view must be an index below ${this.models.length}, received "${viewText}"`;
      throw new HttpError(400, message);
    }
    const entityTag = `"${this.identity.session}-${this.revision}"`;
    const responseHeaders = { ...JSON_HEADERS, ETag: entityTag };
    if (headers.get('if-none-match') === entityTag) {
      return { status: 304, headers: responseHeaders, body: EMPTY_BODY };
    }

    const zoomText = parameters.get('zoom') ?? '';
    const needsDefinition = parameters.get('session') !== this.identity.session;
    const key = [viewText, needsDefinition && role, zoomText].join(' ');
    let body = this.bodies.get(key);
    if (!body) {
      const definition = needsDefinition ? this.getDefinition(model, role) : undefined;
      const head = JSON.stringify({ definition, status: this.getStatus() }).slice(0, -1);
      body = strToU8(`${head},"elements":${model.getElementsJson(parseZoom(zoomText))}}`);
      if (this.bodies.size >= MAX_CACHED_BODY_COUNT) this.bodies.clear();
      this.bodies.set(key, body);
    }
    return { status: 200, headers: responseHeaders, body };
  }

  private getDefinition({ view }: ViewModel, role: Role): RemoteDefinition {
    const { run } = this.session;
    const elements = view.elements.map((element) => ({
      ...element,
      label: element.type === 'table' ? element.label || 'Table' : getElementLabel(element, run),
      unit: getElementUnit(element, run),
    }));
    return {
      ...this.identity,
      title: run.experiment.title,
      role,
      viewTitles: run.experiment.views.map((other) => getViewName(run.experiment, other)),
      view: { ...view, elements },
    };
  }

  private getStatus(): RemoteStatus {
    const { state, run, generation } = this.session;
    return {
      state: state.status,
      durationSeconds: run.durationSeconds,
      countdownSeconds: this.session.getCountdownSeconds(),
      generation,
      problem: state.problem && describeProblem(state.problem),
    };
  }
}

/** Returns the x range of each zoomed graph, by element index. */
function parseZoom(text: string): Map<number, Range> {
  const ranges = new Map<number, Range>();
  for (const entry of text.split(',').filter(Boolean)) {
    const [index, min, max] = entry.split(':').map(Number);
    if (!(min < max) || !Number.isFinite(max - min)) {
      throw new HttpError(400, `zoom must be <element index>:<xMin>:<xMax>, received "${entry}"`);
    }
    ranges.set(index, [min, max]);
  }
  return ranges;
}
