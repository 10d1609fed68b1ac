/** A call to the payment or billing provider failed or timed out. It may or may not have had its effect. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';
}
