import express, { type RequestHandler } from 'express';
import { startHttpServer, type HttpServer } from '../../server/src/http/startHttpServer';

export function startLoopbackServer(...handlers: RequestHandler[]): Promise<HttpServer> {
  return startHttpServer(express().use(handlers), { host: '127.0.0.1', port: 0 });
}
