import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { ApiError } from '@/api/errors';
import { STROKE_DATA } from '@/dev/standIns/api/caseData';
import { DEFAULT_HANDLERS } from '@/dev/standIns/api/defaultHandlers';
import { EventsStandIn } from '@/dev/standIns/api/eventsStandIn';
import type {
  RouteHandler,
  RouteHandlers,
  RouteName,
  RouteRequest,
} from '@/dev/standIns/api/routeTypes';
import type { MemoryFile } from '@/dev/standIns/memoryFileStorage';

/** Returns the path parameters if `requestLine` matches the route, and null otherwise. */
function matchRoute(name: string, requestLine: string): Record<string, string> | null {
  const pattern = name.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(requestLine);
  return match && { ...match.groups };
}

/** An in-memory API behind an axios adapter, so that the app's real client runs against it. */
export class ApiStandIn {
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  /** While false, every new request stays pending, as it does on a stalled connection. */
  isResponding = true;
  readonly events = new EventsStandIn();
  private readonly handlers: RouteHandlers = { ...DEFAULT_HANDLERS };
  private readonly requestLog: { name: string; request: unknown }[] = [];

  setHandler<Name extends RouteName>(name: Name, handler: RouteHandler<Name>): void {
    Object.assign(this.handlers, { [name]: handler });
  }

  resetHandler(name: RouteName): void {
    Object.assign(this.handlers, { [name]: DEFAULT_HANDLERS[name] });
  }

  /** The requests that reached the route, oldest first. */
  getRequests<Name extends RouteName>(name: Name): RouteRequest<Name>[] {
    return this.requestLog
      .filter((entry) => entry.name === name)
      .map((entry) => entry.request as RouteRequest<Name>);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!this.isResponding) return new Promise(() => {});
    const response = { config, headers: {}, statusText: '' };
    try {
      const data = await this.handleRequest(config);
      return { ...response, status: data === undefined ? 204 : 200, data: JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const data = JSON.stringify({ code: error.code, detail: error.message });
      return { ...response, status: error.status, data };
    }
  };

  /** Serves the downloads of the in-memory file storage. Every file holds the same stroke data. */
  readonly fetchFile = async (url: string, path: string): Promise<MemoryFile> => {
    if (!this.isReachable) throw new Error(`GET ${url} failed.`);
    const text = JSON.stringify(STROKE_DATA);
    return { uri: `file:///${path}`, size: text.length, readText: async () => text };
  };

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    if (config.url?.startsWith('/media/')) return STROKE_DATA;

    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    for (const [name, handler] of Object.entries(this.handlers)) {
      const path = matchRoute(name, requestLine);
      if (!path) continue;
      const request = {
        token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
        path,
        query: config.params ?? {},
        body: config.data && JSON.parse(config.data),
      };
      this.requestLog.push({ name, request });
      return (handler as (request: unknown) => unknown)(request);
    }
    throw new Error(`The API stand-in has no handler for ${requestLine}.`);
  }
}
