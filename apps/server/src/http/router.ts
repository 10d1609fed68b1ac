import {
  contract,
  type Contract,
  type ParsedRouteRequest,
  type RouteKey,
  type RouteResponse,
} from '@salon/api/contract';
import { createValidationError } from '@salon/api/errors';
import { FILE_CONTENT_TYPE, parseRouteKey, type RouteDefinition } from '@salon/api/route-definition';
import { MAX_FILE_BYTES } from '@salon/domain/import-limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  runBusinessTransaction,
  runTransaction,
  type BusinessWriteContext,
  type ServerContext,
  type WriteContext,
} from '../context';
import { authenticateOwner, authenticateUser, type OwnerCaller, type UserCaller } from './authentication';
import { executeOnce } from './idempotency';
import { parseInput } from './validation';
import { WriteLimiter } from './write-limiter';

interface TypesByAccess {
  public: { caller: undefined; writeContext: WriteContext };
  user: { caller: UserCaller; writeContext: WriteContext };
  owner: { caller: OwnerCaller; writeContext: BusinessWriteContext };
}

type AccessTypes<Key extends RouteKey> = TypesByAccess[Contract[Key]['access']];

type RouteInput<Key extends RouteKey> = ParsedRouteRequest<Key> & {
  caller: AccessTypes<Key>['caller'];
  request: FastifyRequest;
};

type RouteHandler<Key extends RouteKey> = (input: RouteInput<Key>) => Promise<RouteResponse<Key>>;

type WriteInput<Key extends RouteKey, Prepared> = RouteInput<Key> & { prepared: Prepared };

interface WriteHandlers<Key extends RouteKey, ResourceId, Prepared> {
  /** Does slow work, such as parsing a file, before the transaction. Its result is the input's `prepared`. */
  prepare?: (input: RouteInput<Key>) => Promise<Prepared>;
  /**
   * Runs in the transaction, and not on a replay. A write that creates a resource returns its id. Using `newId` for it
   * saves a statement, because that id is already stored with the `Idempotency-Key`.
   */
  execute: (
    context: AccessTypes<Key>['writeContext'],
    input: WriteInput<Key, Prepared>,
    newId: string,
  ) => Promise<ResourceId>;
  /** Builds the response after the commit, also on a replay. */
  respond?: (input: WriteInput<Key, Prepared>, resourceId: ResourceId) => Promise<RouteResponse<Key>>;
}

/** Connects the routes of the contract to their handlers, with authentication and validation in both directions. */
export class Router {
  private readonly writeLimiter = new WriteLimiter();

  constructor(
    private readonly app: FastifyInstance,
    private readonly context: ServerContext,
  ) {}

  /** Adds a read, or an operation that manages its own transactions. */
  addRoute<Key extends RouteKey>(routeKey: Key, handle: RouteHandler<NoInfer<Key>>): void {
    const { method, path } = parseRouteKey(routeKey);
    const definition: RouteDefinition = contract[routeKey];
    const [paramsSchema, querySchema, bodySchema, responseSchema] = [
      definition.params,
      definition.query,
      definition.body,
      definition.response,
    ].map((schema) => schema?.onDeepUndeclaredKey('delete'));

    this.app.route({
      method,
      url: path,
      ...(definition.file && {
        bodyLimit: MAX_FILE_BYTES,
        // Refuses an anonymous upload before its body is read.
        onRequest: (request) => this.authenticateCaller(definition, request),
      }),
      handler: async (request, reply) => {
        const input = {
          request,
          caller: await this.authenticateCaller(definition, request),
          params: paramsSchema && parseInput(paramsSchema, request.params, 'params'),
          query: querySchema && parseInput(querySchema, request.query, 'query'),
          body: bodySchema && parseInput(bodySchema, request.body ?? {}, 'body'),
          file: definition.file && getUploadedFile(request),
        };
        const response = await handle(input as RouteInput<Key>);

        reply.header('cache-control', 'no-store');
        return responseSchema ? responseSchema.assert(response) : reply.code(204).send();
      },
    });
  }

  /** Adds a write that commits together with its `Idempotency-Key`. An owner's write holds the business lock. */
  addWriteRoute<Key extends RouteKey, ResourceId, Prepared = undefined>(
    routeKey: Key,
    { prepare, execute, respond }: WriteHandlers<NoInfer<Key>, ResourceId, Prepared>,
  ): void {
    const { access }: RouteDefinition = contract[routeKey];

    this.addRoute(routeKey, async (routeInput) => {
      const input = { ...routeInput, prepared: (await prepare?.(routeInput)) as Prepared };
      const caller: UserCaller | undefined = input.caller;
      const executeWrite = (context: WriteContext): Promise<unknown> =>
        executeOnce(context, {
          request: input.request,
          userId: caller?.userId,
          execute: (newId) => execute(context, input, newId),
        });

      const businessId = access === 'owner' ? caller?.businessId : undefined;
      const { slug, managementToken } = input.request.params as Partial<Record<string, string>>;
      const resourceId = await this.writeLimiter.runWrite(businessId ?? slug ?? managementToken, () =>
        businessId
          ? runBusinessTransaction(this.context, businessId, executeWrite)
          : runTransaction(this.context, executeWrite),
      );

      return (await respond?.(input, resourceId as ResourceId)) as RouteResponse<Key>;
    });
  }

  private async authenticateCaller(
    { access }: RouteDefinition,
    request: FastifyRequest,
  ): Promise<UserCaller | undefined> {
    if (access === 'public') return undefined;

    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    return access === 'owner'
      ? authenticateOwner(this.context, accessToken)
      : authenticateUser(this.context, accessToken);
  }
}

function getUploadedFile({ body }: FastifyRequest): Buffer {
  if (!Buffer.isBuffer(body)) throw createValidationError({ file: `must be sent as ${FILE_CONTENT_TYPE}` });
  return body;
}
