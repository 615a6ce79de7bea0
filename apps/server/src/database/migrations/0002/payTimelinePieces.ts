// Reads format 1's rows back into the tables of bands that its editor showed.

export interface OldRule {
  id: string;
  kind: string;
  amount: number | null;
  basisPoints: number | null;
  threshold: number | null;
  maxHeads: number | null;
  minHeads: number | null;
  countNoShows: number;
  classTypeIds: string | null;
  aboveNetSales: number | null;
  startsOn: string;
  endsOn: string | null;
  /** Where it would have ended but for the instructor's last day: a day, or `open`. */
  plannedEnd: string | null;
  /** Shared by a rule and those that took over from it. */
  chainId: string | null;
  /** Where it would have ended had no other taken over. */
  ownEnd: string | null;
  createdAt: number;
}

/** One rate, with its bands, on one stretch of days. `endsOn` takes no account of the instructor's last day. */
export interface Piece extends Pick<OldRule, 'startsOn' | 'endsOn' | 'chainId' | 'ownEnd' | 'createdAt'> {
  /** Shared by the pieces of one rule. */
  lineage: string;
  ids: string[];
  terms: { kind: string; classTypeIds?: string[] };
  measure?: 'heads' | 'sales';
  higherBands: { from: number; rate: number }[];
}

type Edge = 'minHeads' | 'threshold' | 'aboveNetSales';

const PAID_BY_CLASS = ['perGroupClass', 'perPrivateClass', 'perHour', 'perAttendee', 'lessonValuePct'];

function edgesOf({ kind }: OldRule): Edge[] {
  if (kind === 'excessSales') return ['threshold'];
  return PAID_BY_CLASS.includes(kind) ? ['minHeads', 'aboveNetSales'] : ['aboveNetSales'];
}

const stepOf = (rule: OldRule): number => rule.basisPoints ?? rule.amount ?? 0;

const sharedPart = (rule: OldRule, edge: Edge): string =>
  JSON.stringify({ ...rule, id: '', createdAt: 0, amount: 0, basisPoints: 0, [edge]: 0 });

function bandsAround(first: OldRule, others: readonly OldRule[]): { bands: OldRule[]; edge?: Edge } {
  for (const edge of edgesOf(first)) {
    const heightOf = (rule: OldRule): number => rule[edge] ?? (edge === 'minHeads' ? 0 : -1);
    const bands = [first];
    for (const other of others) {
      const isNew = stepOf(other) > 0 && bands.every((band) => heightOf(band) !== heightOf(other));
      if (isNew && sharedPart(other, edge) === sharedPart(first, edge)) bands.push(other);
    }
    if (bands.length > 1) return { bands: bands.sort((a, b) => heightOf(a) - heightOf(b)), edge };
  }
  return { bands: [first] };
}

const termsOf = (rule: OldRule) => ({
  kind: rule.kind,
  startsOn: rule.startsOn,
  amount: rule.amount ?? undefined,
  pct: rule.basisPoints === null ? undefined : rule.basisPoints / 100,
  threshold: rule.threshold ?? undefined,
  maxHeads: rule.maxHeads ?? undefined,
  classTypeIds: rule.classTypeIds ? (JSON.parse(rule.classTypeIds) as string[]) : undefined,
  minHeads: rule.minHeads ?? undefined,
  countNoShows: rule.countNoShows === 1 || undefined,
  aboveNetSales: rule.aboveNetSales ?? undefined,
});

function pieceOf(lowest: OldRule, higher: readonly OldRule[], edge: Edge | undefined): Piece {
  const { id, startsOn, endsOn, plannedEnd, chainId, ownEnd, createdAt } = lowest;
  let whole = stepOf(lowest);
  return {
    ...{ startsOn, chainId, ownEnd, createdAt },
    endsOn: plannedEnd === 'open' ? null : (plannedEnd ?? endsOn),
    lineage: id,
    ids: [id, ...higher.map((band) => band.id)],
    terms: termsOf(lowest),
    measure: edge && (edge === 'minHeads' ? 'heads' : 'sales'),
    higherBands: higher.map((band) => {
      whole += stepOf(band);
      return { from: (edge && band[edge]) ?? 0, rate: band.basisPoints === null ? whole : whole / 100 };
    }),
  };
}

export function piecesOf(rules: readonly OldRule[]): Piece[] {
  const pieces: Piece[] = [];
  let left = [...rules];
  for (let first = left.shift(); first; first = left.shift()) {
    const { bands, edge } = bandsAround(first, left);
    const [lowest = first, ...higher] = bands;
    pieces.push(pieceOf(lowest, higher, edge));
    left = left.filter((rule) => !bands.includes(rule));
  }
  return pieces;
}
