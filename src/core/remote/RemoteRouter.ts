import { strToU8 } from 'fflate';
import type { DecimalSeparator } from '../common/text';
import { type AccessControl, checkOrigin } from './AccessControl';
import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from './http/messages';
import { CONTENT_SECURITY_POLICY, PAGE_HTML } from './page.generated';
import type { Endpoint } from './ports';
import type { Role } from './protocol';
import { getBuffers } from './routes/getBuffers';
import { getExport } from './routes/getExport';
import { getPhyphoxBuffers, getPhyphoxConfig } from './routes/phyphoxDialect';
import { type CommandContext, runCommand } from './routes/runCommand';
import { ViewRoute } from './routes/ViewRoute';

const ROUTE_NAMES = ['get', 'control', 'view', 'export', 'config'];
/** Anything else in the first path segment, such as "favicon.ico", is no attempt at a code. */
const CODE_SEGMENT_PATTERN = /^[a-z\d]+$/i;

export interface RouterContext extends CommandContext {
  access: AccessControl;
  sessionId: string;
  /** The default for exports. */
  decimalSeparator: DecimalSeparator;
}

interface Target {
  /** '' for the page. */
  routeName: string;
  code: string | null;
}

/** Authorizes each request and passes it to its route. */
export class RemoteRouter {
  private readonly viewRoute: ViewRoute;
  private pageBytes: Uint8Array | null = null;

  constructor(private readonly context: RouterContext) {
    const { session, sessionId, access } = context;
    this.viewRoute = new ViewRoute(session, { session: sessionId, watchCode: access.codes.watch });
  }

  async handleRequest(request: HttpRequest, endpoint: Endpoint): Promise<HttpResponse> {
    checkOrigin(request, endpoint);
    const { routeName, code } = parseTarget(request);
    if (routeName !== '' && !ROUTE_NAMES.includes(routeName)) {
      throw new HttpError(404, `path must name a route, received "${request.path}"`);
    }
    if (routeName !== 'control') checkMethod(request, ['GET', 'HEAD']);
    if (routeName === '') return this.getPage(request, code);

    const { session, sessionId, access } = this.context;
    const role = access.authorize(request, code);
    if (routeName === 'control') return this.controlRun(request, code, role);
    if (routeName === 'view') return this.viewRoute.handleRequest(request, role);
    if (routeName === 'config') return getPhyphoxConfig(session.run);

    await session.waitForAnalysis();
    if (routeName === 'export') {
      return getExport(session.run, request, this.context.decimalSeparator);
    }
    const handleGet = request.parameters.has('buffers') ? getBuffers : getPhyphoxBuffers;
    return handleGet(session, sessionId, request);
  }

  dispose(): void {
    this.viewRoute.dispose();
  }

  private async controlRun(
    request: HttpRequest,
    code: string | null,
    role: Role,
  ): Promise<HttpResponse> {
    if (role === 'watch') throw new HttpError(403, 'This address is for watching only.');
    // Any site can make a browser send a GET without an Origin header, as for an image.
    checkMethod(request, code === null ? ['POST'] : ['GET', 'POST']);
    return createJsonResponse(await runCommand(this.context, request));
  }

  /** The page holds no data, so it is also the body of a refusal: it then asks for the code. */
  private getPage(request: HttpRequest, code: string | null): HttpResponse {
    this.pageBytes ??= strToU8(PAGE_HTML);
    const headers = {
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
    };
    try {
      if (code !== null) this.context.access.authorize(request, code);
      return { status: 200, headers, body: this.pageBytes };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return {
        status: error.status,
        headers: { ...headers, ...error.headers },
        body: this.pageBytes,
      };
    }
  }
}

/** The code is the first path segment or the `code` parameter, in either case. */
function parseTarget({ path, parameters }: HttpRequest): Target {
  const segments = path.split('/').filter(Boolean);
  const [first = ''] = segments;
  const hasPrefix = CODE_SEGMENT_PATTERN.test(first) && !ROUTE_NAMES.includes(first);
  const code = hasPrefix ? first : parameters.get('code');
  return {
    routeName: segments.slice(hasPrefix ? 1 : 0).join('/'),
    code: code ? code.toLowerCase() : null,
  };
}

function checkMethod({ method }: HttpRequest, allowedMethods: string[]): void {
  if (allowedMethods.includes(method)) return;
  const message = `method must be ${allowedMethods.join(' or ')}, received ${method}`;
  throw new HttpError(405, message, { Allow: allowedMethods.join(', ') });
}
