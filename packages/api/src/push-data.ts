/** The Android notification channel. Android drops a push whose channel the app has not created. */
export const PUSH_CHANNEL_ID = 'appointments';

/** The `data` of a push. `screen` names what a tap opens. */
export type PushData =
  | { screen: 'appointment_detail'; appointmentId: string }
  | { screen: 'booking'; appointmentId: string; managementToken: string }
  // The appointment was deleted together with its business.
  | { screen: 'my_appointments'; appointmentId: string }
  | { screen: 'pick_time'; slug: string; serviceIds: string[]; date: string; staffId: string | null };
