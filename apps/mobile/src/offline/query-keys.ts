// Prefixes of the queries that hold appointments, time blocks and clients. The Monday or the record's id follows.
export const WEEK_KEY = ['calendar', 'week'];
export const APPOINTMENT_KEY = ['calendar', 'appointment'];
export const TIME_BLOCK_KEY = ['calendar', 'time-block'];
export const CLIENT_KEY = ['clients', 'client'];
export const CLIENT_HISTORY_KEY = ['clients', 'history'];

export const CLIENT_LIST_KEY = ['clients', 'list'];
