import type { ApiPath, HttpMethod, Operation, RequestBody, ResponseBody } from '@/api/operations';
import type { paths } from '@/api/schema';

/** A method and a path template of the OpenAPI file, such as `GET /cases/{case_id}`. */
export type RouteName = {
  [Method in HttpMethod]: `${Uppercase<Method>} ${ApiPath<Method>}`;
}[HttpMethod];

type RouteOperation<Name extends RouteName> =
  Name extends `${infer Method} ${infer Path extends keyof paths}`
    ? Operation<Lowercase<Method> & HttpMethod, Path>
    : never;

export type RouteRequest<Name extends RouteName> = {
  token: string | null;
  path: Record<string, string>;
  query: Record<string, string>;
  body: RequestBody<RouteOperation<Name>>;
};

type RouteResponse<Name extends RouteName> = ResponseBody<RouteOperation<Name>>;

/** Returns the response body, or throws an `ApiError`. */
export type RouteHandler<Name extends RouteName> = (
  request: RouteRequest<Name>
) => RouteResponse<Name> | Promise<RouteResponse<Name>>;

export type RouteHandlers = { [Name in RouteName]?: RouteHandler<Name> };
