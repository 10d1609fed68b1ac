import type { VisibleData } from './predict-patches';
import type { RecordPatches, WriteRequest, WriteSubject } from './queued-write';
import { findRecord } from './record-lists';

export function listWriteSubjects(request: WriteRequest, patches: RecordPatches, data: VisibleData): WriteSubject[] {
  return listRecordIds(request).flatMap<WriteSubject>((id) => {
    const appointment = findRecord(data.appointments, id);
    if (appointment) return { clientName: appointment.clientName, start: appointment.start };

    const timeBlock = patches.timeBlocks?.[id] ?? findRecord(data.timeBlocks, id);
    if (timeBlock) return { start: timeBlock.start, end: timeBlock.end };

    const client = findRecord(data.clients, id);
    return client ? { clientName: client.name } : [];
  });
}

function listRecordIds(request: WriteRequest): string[] {
  switch (request.routeKey) {
    case 'POST /api/appointments/complete':
      return request.body.appointmentIds;
    case 'POST /api/time-blocks':
      return request.body.id ? [request.body.id] : [];
    // The request itself has the name.
    case 'POST /api/clients':
      return [];
    default:
      return [request.params.id];
  }
}
