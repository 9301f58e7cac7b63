import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, ServerUnreachableError } from '@/api/errors';
import type {
  ApiPath,
  HttpMethod,
  Operation,
  RequestOptions,
  ResponseBody,
} from '@/api/operations';
import type { ErrorResponse } from '@/types/api';

const REQUEST_TIMEOUT_MS = 15_000;
const BODYLESS_STATUSES = [202, 204];

type ApiClientOptions = {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken: () => string | null;
  onTokenRenewed: (token: string) => void;
  onSessionExpired: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
  onServerTime: (serverTimeMs: number) => void;
};

type UntypedRequestOptions = {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
};

export type ApiClient = ReturnType<typeof createApiClient>;

/** Every method resolves with the response body, or rejects with an error of `api/errors`. */
export function createApiClient(options: ApiClientOptions) {
  const http = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
    validateStatus: null,
  });

  async function fetchApiResponse(config: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      const response = await http.request(config);
      if (!isApiResponse(response)) {
        throw new Error(`Status ${response.status} came with a body that is not the API's.`);
      }
      options.onReachabilityChange(true);
      return response;
    } catch (error) {
      if (axios.isCancel(error)) throw error;
      options.onReachabilityChange(false);
      throw new ServerUnreachableError(`${config.method} ${config.url} failed.`, { cause: error });
    }
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const token = options.getToken();
    const { status, data, headers } = await fetchApiResponse({
      ...config,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    // A late response to an earlier session's request must not change the current session.
    const isCurrentSession = token !== null && token === options.getToken();

    if (status >= 400) {
      const error = new ApiError(status, data as ErrorResponse);
      if (isCurrentSession && error.code === 'session_expired') options.onSessionExpired();
      throw error;
    }
    const renewedToken: unknown = headers['x-session-token'];
    if (isCurrentSession && typeof renewedToken === 'string') options.onTokenRenewed(renewedToken);
    return data;
  }

  function createMethod<Method extends HttpMethod>(method: Method) {
    return <Path extends ApiPath<Method>>(
      template: Path,
      requestOptions: RequestOptions<Operation<Method, Path>>
    ) => {
      const { path, query, body, signal } = requestOptions as UntypedRequestOptions;
      return sendRequest<ResponseBody<Operation<Method, Path>>>({
        method,
        url: expandPathTemplate(template, path),
        params: query,
        data: body,
        signal,
      });
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    /** Fetches a JSON file by the relative media URL that another response carried. */
    getMedia: async <Body>(url: string, signal?: AbortSignal): Promise<Body> => {
      const { status, data } = await fetchApiResponse({ method: 'get', url, signal });
      if (status >= 400) throw new ApiError(status, data as ErrorResponse);
      return data;
    },
    reportServerTime: options.onServerTime,
  };
}

function expandPathTemplate(template: string, parameters: UntypedRequestOptions['path']): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters?.[name]))
  );
}

function isApiResponse({ status, data }: AxiosResponse<unknown>): boolean {
  if (BODYLESS_STATUSES.includes(status)) return true;
  if (typeof data !== 'object' || data === null) return false;
  return status < 300 || (status >= 400 && 'code' in data && 'detail' in data);
}
