export interface StaffServices {
  /** `null` means every service. */
  serviceIds: readonly string[] | null;
}

export function performsServices({ serviceIds }: StaffServices, requiredServiceIds: readonly string[]): boolean {
  return serviceIds === null || requiredServiceIds.every((serviceId) => serviceIds.includes(serviceId));
}
