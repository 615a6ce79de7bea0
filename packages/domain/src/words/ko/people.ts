import type { people as en } from '../en/people';

export const people: typeof en = {
  deletedAccount: '탈퇴한 계정',
  formerOwner: '이전 대표',
};
