import type { FastifyCorsOptions } from '@fastify/cors';

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

export const PREVIEW_CORS_OPTIONS: FastifyCorsOptions = {
  origin: LOOPBACK_ORIGIN,
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  maxAge: 600,
};
