import type { DateTimeString } from '@salon/domain/wall-clock';
import { router } from 'expo-router';

/** The values with which the form for a new appointment or time block starts. */
export interface SlotParams {
  start: DateTimeString;
  staffId: string | undefined;
}

export function openNewAppointment({ start, staffId }: SlotParams): void {
  router.push({ pathname: '/appointments/new', params: { start, staffId } });
}

export function openNewTimeBlock({ start, staffId }: SlotParams): void {
  router.push({ pathname: '/time-blocks/new', params: { start, staffId } });
}

export function openAppointment(id: string): void {
  router.push(`/appointments/${id}`);
}

export function openTimeBlock(id: string): void {
  router.push(`/time-blocks/${id}`);
}
