// The entry point of a child process of `ParserPool`. It exits when its parent disconnects.
import { ApiError, type ErrorResponse } from '@salon/api/errors';
import { parseCalendarFile, type CalendarFile, type CalendarFileInput } from './calendar/parse-calendar-file';
import { parseClientFile, type ClientFile, type ClientFileInput } from './clients/parse-client-file';

export interface FileFormats {
  clients: { input: ClientFileInput; result: ClientFile };
  calendar: { input: CalendarFileInput; result: CalendarFile };
}

type ParserRequest = { format: 'clients'; input: ClientFileInput } | { format: 'calendar'; input: CalendarFileInput };

export type ParserResponse = { result: ClientFile | CalendarFile } | ErrorResponse;

async function handleRequest({ format, input }: ParserRequest): Promise<ParserResponse> {
  try {
    return { result: format === 'clients' ? await parseClientFile(input) : parseCalendarFile(input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message, fields: error.fields } };
  }
}

process.on('message', (request: ParserRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
