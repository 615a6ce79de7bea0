import type { Step } from '../statement';

/** A contact has a code for each network address that asked for one. */
export const signInCodes: Step[] = [
  `alter table "signInCodes" rename to "formerCodes"`,
  `create table "signInCodes" (
    "contactHash" text not null,
    "addressHash" text not null,
    "codeHash" text not null,
    "expiresAt" bigint not null,
    constraint one_code_an_address primary key ("contactHash", "addressHash")
  )`,
  `insert into "signInCodes" select "contactHash", '', "codeHash", "expiresAt" from "formerCodes"`,
  `drop table "formerCodes"`,
];
