import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [M in Method]: paths[Path][M] extends object ? [`${Uppercase<M>} ${Path}`, paths[Path][M]] : never;
      }[Method];
    }[keyof paths] as Entry[0]
  ]: Entry[1];
};

/** A method and path from the OpenAPI document, such as 'GET /meetings/{meeting_id}'. */
export type Endpoint = keyof Operations;
export type ReadEndpoint = Extract<Endpoint, `GET ${string}`>;
export type WriteEndpoint = Exclude<Endpoint, ReadEndpoint>;

type BodyOf<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content[keyof Content] }
  : { body?: never };

export type RequestOf<E extends Endpoint> = Omit<Operations[E]['parameters'], 'header' | 'cookie'> &
  BodyOf<Operations[E]>;

type JsonOf<Response> = Response extends { content: { 'application/json': infer Body } } ? Body : void;

export type ResponseOf<E extends Endpoint> = JsonOf<
  Operations[E]['responses'][Extract<keyof Operations[E]['responses'], 200 | 201 | 202 | 204>]
>;

/** A write as plain data. Switch on `endpoint` to narrow `path` and `body`. */
export type Mutation = { [E in WriteEndpoint]: { endpoint: E } & RequestOf<E> }[WriteEndpoint];
