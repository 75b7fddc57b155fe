import type { FastifyInstance } from 'fastify';
import type { DevContext } from '../context';

export function registerPaymentControlRoutes(_app: FastifyInstance, _context: DevContext): void {}
