import type { Delivery } from '@facility/domain/vocabulary';
import type { Row } from '../../database/tables';

/** As staff are shown it. How someone who only wrote in can be reached is a fact of their account, and stays theirs. */
export function deliveryOf({
  audience,
  delivery,
  tries,
}: Pick<Row<'alerts'>, 'audience' | 'delivery' | 'tries'>): Delivery {
  if (audience === 'account') return 'inApp';
  return delivery === 'waiting' && tries > 0 ? 'retrying' : delivery;
}
