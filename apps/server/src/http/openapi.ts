import swagger from '@fastify/swagger';
import { errorBody, type Access } from '@smart-mattress/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const TOKENS: Record<Exclude<Access, 'public'>, string> = {
  signedIn: 'The token from POST /auth/login, also of a lapsed member',
  member: 'The token from POST /auth/login, of an active member',
  controller: "The mattress's secret",
  backOffice: 'ADMIN_TOKEN',
};

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Smart mattress API', version: '1' },
      components: {
        securitySchemes: Object.fromEntries(
          Object.entries(TOKENS).map(([name, description]) => [
            name,
            { type: 'http' as const, scheme: 'bearer', description },
          ]),
        ),
      },
    },
    transform(document) {
      const access = document.route.config?.access ?? 'public';
      const security = access === 'public' ? [] : [{ [access]: [] }];
      const response = { ...(document.schema?.response as object), default: errorBody };
      return jsonSchemaTransform({
        ...document,
        schema: { ...document.schema, security, response },
      });
    },
  });
  app.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: { summary: 'This document', response: { 200: z.unknown() } },
    },
    async () => app.swagger(),
  );
}
