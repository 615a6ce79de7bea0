import type { signIn as en } from '../en/signIn';

export const signIn: typeof en = {
  subject: '로그인 인증번호',
  message: ({ code }) => `[Facility Booking] 인증번호는 ${code}입니다. 5분 안에 입력해 주세요.`,
};
