import type { Statement } from '../statement';

export const accounts: Statement[] = [
  `create table settings (key text primary key, value text not null)`,
  `create table users (
    id text primary key,
    role text not null,
    name text not null default '',
    phone text unique,
    email text unique,
    "kioskPhone" text,
    availability text not null default '[]',
    "createdAt" bigint not null,
    "deletedAt" bigint
  )`,
  `create table tokens (
    hash text primary key,
    kind text not null,
    "signInId" text not null,
    "userId" text not null references users (id),
    "facilityId" text,
    "expiresAt" bigint not null
  )`,
  `create index tokens_by_user on tokens ("userId")`,
  `create table "signInCodes" ("contactHash" text primary key, "codeHash" text not null, "expiresAt" bigint not null)`,
  `create table attempts (key text primary key, count integer not null, "resetsAt" bigint not null)`,
  `create index attempts_by_reset on attempts ("resetsAt")`,
];
