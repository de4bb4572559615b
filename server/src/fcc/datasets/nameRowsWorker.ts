import { parentPort } from 'node:worker_threads';
import { CopyEncoder } from '../staging/CopyEncoder';
import { encodeNameRows } from './nameRows';

const encoder = new CopyEncoder();
parentPort!.on('message', (batch: Uint8Array) => parentPort!.postMessage(encodeNameRows(batch, encoder)));
