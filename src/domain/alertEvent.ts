import * as z from 'zod/mini';

export const MAX_ALERT_EVENT_COUNT = 50;

export const alertEventSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  contactIds: z.array(z.string()),
  includedLocation: z.boolean(),
  lat: z.nullable(z.number()),
  lon: z.nullable(z.number()),
  /** `composed`: the composer opened and reported no outcome, as it always does on Android. */
  status: z.enum(['composed', 'sent', 'cancelled', 'failed']),
});

export type AlertEvent = z.infer<typeof alertEventSchema>;
export type AlertStatus = AlertEvent['status'];

/** Replaces the event with the same `id`, or prepends `event` and drops the oldest past the limit. */
export function upsertAlertEvent(events: AlertEvent[], event: AlertEvent): AlertEvent[] {
  if (events.some(({ id }) => id === event.id)) {
    return events.map((storedEvent) => (storedEvent.id === event.id ? event : storedEvent));
  }
  return [event, ...events].slice(0, MAX_ALERT_EVENT_COUNT);
}
