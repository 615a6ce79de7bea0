import type { DatedRule } from '@facility/domain/payRules/timeline';
import { newId } from '../database/ids';
import type { Row } from '../database/tables';
import { toJson } from '../database/tables/columns';

/** A rule with one rate and no bands, as it is stored. */
export const payRuleRow = ({
  id,
  endsOn,
  ...terms
}: DatedRule): Pick<Row<'payRules'>, 'id' | 'rates' | 'ends'> => ({
  id: newId(),
  rates: toJson([{ ids: [id], terms, higherBands: [] }]),
  ends: toJson(endsOn ? [endsOn] : []),
});
