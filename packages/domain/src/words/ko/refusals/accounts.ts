import type { accounts as en } from '../../en/refusals/accounts';

export const accounts: typeof en = {
  channelUnavailable: ({ kind }) =>
    kind === 'phone'
      ? '이 서버는 문자로 인증번호를 보낼 수 없습니다. 이메일 주소를 입력해 주세요.'
      : '이 서버는 이메일로 인증번호를 보낼 수 없습니다. 전화번호를 입력해 주세요.',
  contactTaken: '다른 계정이 로그인에 쓰는 연락처입니다. 그 계정을 먼저 삭제해 주세요.',
  kioskOnly: '키오스크에서는 체크인만 할 수 있습니다.',
  kioskRequired: '데스크의 키오스크에서만 할 수 있습니다.',
  notAllowed: '서버 관리자만 할 수 있습니다.',
  'notAllowed.operator': '이 센터의 대표나 매니저만 할 수 있습니다.',
  'notAllowed.frontDesk': '이 센터의 대표, 매니저, 데스크만 할 수 있습니다.',
  'notAllowed.owner': '이 센터의 대표만 할 수 있습니다.',
  'notAllowed.payee': '이 센터의 직원만 할 수 있습니다.',
  'notAllowed.staff': '이 센터에 재직 중인 직원만 할 수 있습니다.',
  notYourRecord: ({ name }) =>
    `${name} 님의 회원 정보는 다른 계정의 것이어서 그 계정에서만 지울 수 있습니다.`,
  notYours: '강사는 본인의 수업과 급여만 보고 수정할 수 있습니다.',
  ownsFacility: ({ name }) => `계정을 삭제하기 전에 ${name}의 대표를 매니저에게 넘기거나 폐업해 주세요.`,
  paymentUnderWay: '이 센터에 진행 중인 결제가 있습니다. 결제가 끝난 뒤에 나가 주세요.',
  signInRequired: '계속하려면 로그인해 주세요.',
  wrongCode: '인증번호가 틀렸거나 만료되었습니다.',
};
