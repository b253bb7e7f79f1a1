import type { NotificationSubject } from '../types/reminder.type';
import { decodeSubject, encodeSubject } from './notificationData';

it.each<NotificationSubject>([
  { kind: 'dose', plannedDate: '2027-01-08', doseSlotIds: ['a', 'b'] },
  { kind: 'lowStock', supplementId: 'zinc' },
  { kind: 'openApp' },
])('round-trips a subject of kind $kind', subject => {
  expect(decodeSubject(encodeSubject(subject))).toEqual(subject);
});

it('returns null for a notification without data', () => {
  expect(decodeSubject(undefined)).toBeNull();
});

it('returns null for an unknown kind', () => {
  expect(decodeSubject({ subject: '{"kind":"refill"}' })).toBeNull();
});
