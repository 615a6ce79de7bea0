import { describe, expect, it } from 'vitest';
import { applyEdit, changedTerms, editFromForm } from './edit';

const opened = {
  ...{ classTypeId: 'yoga', instructorId: 'mina', assistantIds: ['joon', 'sora'], spaceId: null },
  ...{ day: '2026-10-19', startTime: '10:00', minutes: 60, capacity: 10 },
};
const later = {
  ...{ classTypeId: 'barre', instructorId: 'joon', assistantIds: [], spaceId: 'hall' },
  ...{ day: '2026-10-28', startTime: '19:00', minutes: 45, capacity: 4 },
};

describe('a saved form', () => {
  it('makes the following sessions what it shows, also where nothing was typed', () => {
    const edit = editFromForm(opened, opened, 'following');
    expect(applyEdit(later, edit, opened.day)).toEqual({ ...opened, day: later.day });
  });

  it('sends for one session only what was changed', () => {
    const shown = { ...opened, assistantIds: ['sora', 'joon'], capacity: 12 };
    expect(editFromForm(opened, shown, 'one')).toEqual({ capacity: 12 });
  });
});

it('moves only the sessions on the chosen one’s weekday', () => {
  const moved = (day) =>
    changedTerms({ ...opened, day }, applyEdit({ ...opened, day }, { day: '2026-10-20' }, opened.day));
  expect([moved('2026-10-26'), moved('2026-10-28')]).toEqual([{ day: '2026-10-27' }, {}]);
});
