import type { guest as en } from '../en/guest';
import type { Korean } from './twin';

export const guest: Korean<typeof en> = {
  lookAround: '로그인 없이 둘러보기',
  signInToContinue: '계속하려면 로그인해 주세요. 보던 화면에서 이어집니다.',
  havePass: '이 센터의 수강권이 있다면 로그인해서 예약해 주세요.',
};
