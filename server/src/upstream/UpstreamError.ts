/** An outside service failed or sent an unusable body. `message` never quotes the body or a credential. */
export class UpstreamError extends Error {
  override readonly name = 'UpstreamError';
}
