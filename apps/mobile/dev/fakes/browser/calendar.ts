import type { Calendar } from '../../../src/interfaces/calendar';

export function createBrowserCalendar(): Calendar {
  return {
    addEntry({ title }) {
      window.alert(`On a phone, this opens your calendar with “${title}” filled in.`);
      return Promise.resolve('closed');
    },
  };
}
