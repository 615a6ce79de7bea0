// Format 1 kept a row for each band of each stretch of days. Rows become timelines that pay exactly the same.
import { sql } from 'kysely';
import type { Tx } from '../../database';
import { newId } from '../../ids';
import type { Step } from '../statement';
import { piecesOf } from './payTimelinePieces';
import type { OldRule, Piece } from './payTimelinePieces';

interface Remark {
  summary: string;
  at: number;
}

const midnight = (day: string): number => Date.parse(`${day}T00:00:00Z`);
const dayAfter = (day: string): string => new Date(midnight(day) + 86_400_000).toISOString().slice(0, 10);

/** As format 1's history wrote a day: "Aug 16, 2026". */
const nameOf = (day: string): string =>
  new Date(midnight(day)).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

const overlaps = (earlier: Piece, later: Piece): boolean => (earlier.endsOn ?? 'never') >= later.startsOn;

/** A change to a rate that had already given way was saved with no link to it. Only the history tells it from a new rule. */
function lineageOf(piece: Piece, earlier: readonly Piece[], remarks: readonly Remark[]): string {
  if (piece.chainId) return piece.chainId;
  const wasChange = remarks.some(
    ({ summary, at }) =>
      at === piece.createdAt &&
      summary.startsWith('Changed ') &&
      summary.includes(` from ${nameOf(piece.startsOn)}.`),
  );
  const ended = wasChange
    ? earlier.filter((other) => other.terms.kind === piece.terms.kind && !overlaps(other, piece))
    : [];
  const alike = ended.filter(({ terms }) => String(terms.classTypeIds) === String(piece.terms.classTypeIds));
  const changed = alike.at(-1) ?? ended.at(-1);
  return changed?.lineage ?? piece.lineage;
}

/** A change with a last day, after which the rate that it interrupted was meant to go on, and did not. */
function looksUnmeant(end: string, earlier: readonly Piece[], remarks: readonly Remark[]): boolean {
  const wasChosen = remarks.some(
    ({ summary }) =>
      (summary.startsWith('Ended ') && summary.includes(` on ${nameOf(end)}.`)) ||
      // A last day ended whole-month rules with its month, so the day of the month is not compared.
      new RegExp(`^Set the last day to ${nameOf(end).replace(/\d+,/, '\\d+,')}`).test(summary),
  );
  return !wasChosen && earlier.some(({ ownEnd }) => ownEnd !== null && (ownEnd === 'open' || ownEnd > end));
}

/** One instructor's. Rates of one rule that were in force together cannot share a timeline, so the review points them out. */
function timelinesOf(rules: readonly OldRule[], remarks: readonly Remark[]) {
  const pieces = piecesOf(rules).sort((a, b) => a.startsOn.localeCompare(b.startsOn));
  const lines: { id: string; pieces: Piece[]; twins: string[] }[] = [];
  for (const [position, piece] of pieces.entries()) {
    piece.lineage = lineageOf(piece, pieces.slice(0, position), remarks);
    const related = lines.filter((line) => line.pieces[0]?.lineage === piece.lineage);
    const free = related.find((line) => !line.pieces.some((other) => overlaps(other, piece)));
    const twins = related.filter((line) => line.pieces.every(({ startsOn }) => startsOn !== piece.startsOn));
    if (free) free.pieces.push(piece);
    else lines.push({ id: newId(), pieces: [piece], twins: twins.map(({ id }) => id) });
  }
  return lines.map(({ id, pieces: own, twins }) => {
    const stops = own.flatMap(({ endsOn }, position) =>
      endsOn && own[position + 1]?.startsOn !== dayAfter(endsOn) ? { endsOn, position } : [],
    );
    const unmeant = stops.filter(({ endsOn, position }) =>
      looksUnmeant(endsOn, own.slice(0, position), remarks),
    );
    const doubts = { twins, ends: unmeant.map(({ endsOn }) => endsOn) };
    // Such a change keeps its last day, so that clearing the rule's end brings back the rate before it.
    const rates = own.map(({ ids, terms, measure, higherBands, endsOn }) => ({
      ...{ ids, measure, higherBands },
      terms: endsOn && doubts.ends.includes(endsOn) ? { ...terms, endsOn } : terms,
    }));
    return {
      id,
      rates: JSON.stringify(rates),
      ends: JSON.stringify(stops.map(({ endsOn }) => endsOn)),
      doubts: twins.length + unmeant.length > 0 ? JSON.stringify(doubts) : null,
    };
  });
}

async function convertRules(tx: Tx): Promise<void> {
  const payees = await sql<{ id: string; facilityId: string }>`select id, "facilityId" from instructors
    where id in (select "instructorId" from "oldPayRules")`.execute(tx);
  for (const { id: instructorId, facilityId } of payees.rows) {
    const rules = await sql<OldRule>`select * from "oldPayRules"
      where "facilityId" = ${facilityId} and "instructorId" = ${instructorId} order by id`.execute(tx);
    const remarks = await sql<Remark>`select distinct summary, at from changes
      where subject = 'rule' and "instructorId" = ${instructorId}`.execute(tx);
    for (const { id, rates, ends, doubts } of timelinesOf(rules.rows, remarks.rows)) {
      await sql`insert into "payRules" (id, "facilityId", "instructorId", rates, ends, doubts)
        values (${id}, ${facilityId}, ${instructorId}, ${rates}, ${ends}, ${doubts})`.execute(tx);
    }
  }
}

export const payTimelines: Step[] = [
  `alter table "payRules" rename to "oldPayRules"`,
  `create table "payRules" (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "instructorId" text not null references instructors (id),
    rates text not null,
    ends text not null,
    doubts text
  )`,
  convertRules,
  `drop table "oldPayRules"`,
  `create index pay_rules_by_facility on "payRules" ("facilityId", "instructorId")`,
  `alter table instructors add column absences text not null default '[]'`,
];
