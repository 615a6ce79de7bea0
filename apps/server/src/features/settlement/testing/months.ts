import { INCOME_GROUPS } from '@facility/domain/settlement/settle';
import type { Client } from '../../../testing/client';

interface Place {
  path: string;
  owner: Client;
}

export const monthPath = (facility: Place, month: string) => `${facility.path}/settlement/${month}`;

export const statementPath = (facility: Place, month: string, instructor: { id: string }) =>
  `${monthPath(facility, month)}/statements/${instructor.id}`;

/** Locks a month as its operator would: with the fingerprint of the draft just read. */
export async function lock(facility: Place, month: string) {
  const { fingerprint } = await facility.owner.get(monthPath(facility, month));
  return facility.owner.post(`${monthPath(facility, month)}/lock`, { fingerprint });
}

export async function allPages(client: Client, url: string, limit = 200) {
  const items = [];
  let cursor = '';
  do {
    const page = await client.get(`${url}${url.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Everything that the API says of a month, but for what is meant to differ after its lock. */
export async function wholeMonth(facility: Place, month: string) {
  const { owner } = facility;
  const path = monthPath(facility, month);
  const figures = ({ state, lock, lockBlocker, previous, currentMonth, paidOn, ...rest }) => rest;
  const overview = await owner.get(path);
  const statements = [];
  for (const { instructorId } of overview.instructors) {
    const own = statementPath(facility, month, { id: instructorId });
    const statement = await owner.get(own);
    const facts = {};
    for (const { id } of statement.lines) facts[id] = await allPages(owner, `${own}/facts?lineId=${id}`);
    statements.push({
      ...figures(statement),
      facts,
      credited: await allPages(owner, `${own}/net-sales`),
      leftOut: await allPages(owner, `${own}/left-out`),
      changes: await allPages(owner, `${own}/changes`),
    });
  }
  const payments = [];
  for (const group of INCOME_GROUPS)
    payments.push(...(await allPages(owner, `${path}/income?group=${group}`)));
  return {
    overview: { ...figures(overview), instructors: overview.instructors.map(figures) },
    statements,
    payments,
    expenses: (await owner.get(`${path}/expenses`)).items,
  };
}
