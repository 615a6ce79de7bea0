import type { Db } from '../../database/database';
import { getPass } from '../../records/passes/repository';
import type { Pass } from '../../records/passes/repository';
import { listPaymentsOf } from '../../records/payments/saleRepository';
import type { Sale } from '../../records/payments/saleRepository';
import { listWriteOffs } from '../../records/payments/writeOffRepository';
import type { WriteOff } from '../../records/payments/writeOffRepository';
import { getSale } from './repository';

export interface WholeSale {
  /** Its first payment, whose id, day, credit and kind are the sale's. */
  sale: Sale;
  payments: Sale[];
  writeOffs: WriteOff[];
  /** The one that was sold. It holds what is owed. */
  pass: Pass;
  /** After a change of pass, only the difference. */
  price: number;
}

/** By the id of any of its payments or refunds. */
export async function readWholeSale(db: Db, facilityId: string, paymentId: string): Promise<WholeSale> {
  const sale = await getSale(db, facilityId, paymentId);
  const pass = await getPass(db, facilityId, sale.membershipId);
  return {
    sale,
    payments: await listPaymentsOf(db, sale.id),
    writeOffs: await listWriteOffs(db, sale.id),
    pass,
    price: pass.value - pass.movedValue,
  };
}
