export function formatServiceNames(services: readonly { name: string }[]): string {
  return joinServiceNames(services.map(({ name }) => name));
}

export function joinServiceNames(serviceNames: readonly string[]): string {
  return serviceNames.join(' + ');
}
