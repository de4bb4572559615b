import { randomBytes } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import { isDeepStrictEqual } from 'node:util';
import { parseCallsign } from '@callsign-lookup/core';
import { json, Router, type Response } from 'express';
import { SAMPLE_DX_STATIONS } from './sampleDxStations';

const TOKEN_LIFETIME_SECONDS = 3600;

/** The only account that the stand-in accepts. */
export const STAND_IN_CREDENTIALS = { callsign: 'N0CALL', password: 'stand-in password' };

function sendProblem(response: Response, status: number, detail?: string): void {
  response
    .status(status)
    .type('application/problem+json')
    .json({ type: 'about:blank', title: STATUS_CODES[status], status, detail });
}

/** Answers as HamQTH's API v2 does. A compound call without its own record gives the home record. */
export function createHamQthStandIn(callbook = SAMPLE_DX_STATIONS): Router {
  const stations = new Map(callbook.map((station) => [station.callsign, station]));
  const expiryTimesByAuthorization = new Map<string | undefined, number>();
  return Router()
    .post('/login', json(), (request, response) => {
      if (!isDeepStrictEqual({ ...request.body }, STAND_IN_CREDENTIALS)) {
        sendProblem(response, 401, 'Unknown account.');
        return;
      }
      const token = randomBytes(20).toString('hex');
      expiryTimesByAuthorization.set(`Bearer ${token}`, Date.now() + TOKEN_LIFETIME_SECONDS * 1000);
      response.json({ token, expiresIn: TOKEN_LIFETIME_SECONDS });
    })
    .get('/callbook/:call', (request, response) => {
      const callsign = request.params.call.toUpperCase();
      const station = stations.get(callsign) ?? stations.get(parseCallsign(callsign)?.baseCallsign ?? '');
      const expiryTime = expiryTimesByAuthorization.get(request.get('Authorization')) ?? 0;
      if (expiryTime <= Date.now()) sendProblem(response, 401);
      else if (station) response.json(station);
      else sendProblem(response, 404, `No record of ${callsign}.`);
    });
}
