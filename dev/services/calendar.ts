import type { CalendarService } from '../../src/lib/services/types';
import { downloadFile } from './downloadFile';

function formatTimestamp(date: Date) {
  return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text: string) {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r?\n/g, '\\n');
}

export const calendar: CalendarService = {
  async addEvent({ title, startsAt, endsAt, location }) {
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Councilbook//Browser preview//EN',
      'BEGIN:VEVENT',
      `UID:${crypto.randomUUID()}`,
      `DTSTAMP:${formatTimestamp(new Date())}`,
      `DTSTART:${formatTimestamp(startsAt)}`,
      `DTEND:${formatTimestamp(endsAt)}`,
      `SUMMARY:${escapeText(title)}`,
      `LOCATION:${escapeText(location)}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    await downloadFile({
      fileName: 'event.ics',
      mimeType: 'text/calendar',
      content: `${lines.join('\r\n')}\r\n`,
    });
    return true;
  },
};
