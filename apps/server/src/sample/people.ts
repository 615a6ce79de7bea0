import type { SamplePerson } from './stage';

// Nobody here exists: every name says so, and the addresses and numbers are ones that are never issued.

export const OPERATOR: SamplePerson = {
  role: 'operator',
  name: 'Olivia Sample',
  contact: 'operator@example.com',
};
export const INSTRUCTOR: SamplePerson = {
  role: 'instructor',
  name: 'Hana Sample',
  contact: 'instructor@example.com',
};
export const MEMBER: SamplePerson = {
  role: 'member',
  name: 'Mina Sample',
  contact: 'member@example.com',
  kioskPhone: '010-0000-1234',
};
export const CONSUMER: SamplePerson = {
  role: 'consumer',
  name: 'Chris Sample',
  contact: 'consumer@example.com',
  kioskPhone: '010-0000-5678',
};

export const ACCOUNTS = [OPERATOR, INSTRUCTOR, MEMBER, CONSUMER];

const GIVEN_NAMES =
  `Aria Ben Chloé Dae Elena Farid Grace Hugo Ines Joon Kira Leo Maya Noah Ömer Priya Quinn Rosa Sora Tomás Uma
  Victor Wendy Yuna Zoë`.split(/\s+/);

export const REGULARS: SamplePerson[] = [
  ...GIVEN_NAMES.map((given) => `${given} Sample`),
  '김샘플',
  '이샘플',
  '박샘플',
].map((name, index) => ({
  role: 'member',
  name,
  contact: `member${index + 1}@example.com`,
  kioskPhone: `010-0000-${2001 + index}`,
}));
