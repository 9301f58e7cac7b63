import type { paths } from '@/api/schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that the OpenAPI file defines for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Body> = { content: { 'application/json': Body } };

export type RequestBody<Definition> = Definition extends { requestBody: JsonContent<infer Body> }
  ? Body
  : undefined;

export type ResponseBody<Definition> = Definition extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

export type RequestOptions<Definition> = { signal?: AbortSignal } & (Definition extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (RequestBody<Definition> extends undefined ? unknown : { body: RequestBody<Definition> });
