import type { facilities as en } from '../../en/refusals/facilities';
import { money } from '../../figures';
import { THINGS } from '../names';
import { withParticle } from '../particles';

export const facilities: typeof en = {
  alreadyOwner: '이미 이 센터의 대표입니다.',
  'alreadyOwner.manager': '대표는 이미 센터를 관리할 수 있습니다.',
  alreadyStaff: ({ role, name }) =>
    `이미 ${role === 'manager' ? '매니저 또는 데스크' : '강사'}로 등록된 ${name} 님입니다.`,
  amountTooLarge: ({ wanted, ...sum }) =>
    `통화를 ${withParticle(wanted, '으로/로')} 바꾸면 한도를 넘는 금액(${money(sum)})이 있습니다. 먼저 금액을 낮춰 주세요.`,
  'badEmail.emailOnly': '이메일 주소를 입력해 주세요(예: name@example.com).',
  blocked: '이 센터에는 메시지를 보낼 수 없습니다.',
  'blocked.reply': ({ name }) => `답변하려면 먼저 ${name} 님의 차단을 해제해 주세요.`,
  busy: '서버가 다른 파일을 처리하고 있습니다. 잠시 후 다시 시도해 주세요.',
  catalogFull: ({ thing, limit }) =>
    `최대 ${limit}개까지 등록할 수 있습니다. 쓰지 않는 ${withParticle(THINGS[thing], '을/를')} 먼저 보관해 주세요.`,
  currencyFixed: '결제 내역이나 마감한 달이 있으면 통화를 바꿀 수 없습니다.',
  daysRequired: '수강권의 유효 기간을 일수로 입력해 주세요.',
  facilityClosed: '폐업한 센터입니다.',
  facilitySuspended: '서버 관리자가 운영을 정지한 센터여서 할 수 없습니다.',
  'facilitySuspended.member':
    '운영이 정지된 센터여서 예약, 결제, 메시지를 받지 않습니다. 수강권은 그대로 유지되며 예약 취소는 할 수 있습니다.',
  facilityWaiting:
    '승인을 기다리는 센터입니다. 승인 전에는 회원·직원 추가, 사진 저장, 메시지 발송, 결제를 할 수 없습니다.',
  instructorInUse: ({ name }) =>
    `${name} 님에게는 보존해야 할 수업, 판매 또는 정산서가 있습니다. 대신 마지막 근무일을 지정해 주세요.`,
  'instructorInUse.team': ({ name }) =>
    `다른 강사의 급여 규칙에 ${name} 님의 매출이 포함되어 있습니다. 그 규칙을 먼저 정정하거나 마지막 근무일을 지정해 주세요.`,
  kindFixed:
    '수업 형태는 급여에 영향을 주므로 일정이 생긴 뒤에는 바꿀 수 없습니다. 이 수업 종류를 보관하고 새로 추가해 주세요.',
  latitudeRange: '위도를 먼저, −90에서 90 사이로 입력해 주세요.',
  longitudeRange: '경도는 −180에서 180 사이로 입력해 주세요.',
  'nameRequired.inquiry': '누구의 문의인지 센터가 알 수 있도록 이름을 입력해 주세요.',
  nameTaken: ({ thing, name }) => `이름이 “${name}”인 ${withParticle(THINGS[thing], '이/가')} 이미 있습니다.`,
  noOffer: '이 센터의 대표를 넘겨받을 제안이 없습니다. 대표가 제안을 철회했을 수 있습니다.',
  'notAllowed.newOwner': '이 센터의 대표가 바뀌었습니다.',
  notManager: ({ name }) => `${name} 님은 데스크 직원입니다. 먼저 매니저로 변경해 주세요.`,
  'notOnSale.noClass': ({ name }) => `${name}의 이용 가능 수업이 모두 보관되어 판매할 수 없습니다.`,
  firstTimersOnly: ({ name }) => `${withParticle(name, '은/는')} 이 센터의 첫 이용 전용 수강권입니다.`,
  newMessage: ({ name }) => `${name} 님이 새 메시지를 보냈습니다. 읽은 뒤에 문의를 종료해 주세요.`,
  operatorOnly: '이름, 연락처, 입사일 변경은 대표나 매니저에게 요청해 주세요.',
  photoTooDemanding:
    '사진을 읽는 데 메모리나 시간이 너무 많이 듭니다. 더 작게, 또는 프로그레시브가 아닌 JPEG로 저장해 주세요.',
  sessionsRequired: '수강권의 총 횟수를 입력해 주세요.',
  stillLeaving: '복귀일은 마지막 근무일을 지울 때만 입력할 수 있습니다.',
  timeZoneFixed: '마감한 달이 있으면 시간대를 바꿀 수 없습니다.',
  tooManyFacilities: ({ limit }) => `한 계정으로 센터를 최대 ${limit}곳까지 운영할 수 있습니다.`,
  tooManyInstructors: '강사는 센터당 최대 1,000명까지 등록할 수 있습니다.',
  tooManyManagers: '매니저와 데스크 직원은 센터당 최대 100명까지 등록할 수 있습니다.',
  tooManyPhotos: ({ limit }) => `사진은 최대 ${limit}장까지 올릴 수 있습니다. 먼저 한 장을 삭제해 주세요.`,
  unreadable: '위도, 경도 순서로 입력해 주세요(예: 37.5665, 126.9780).',
  unreadablePhoto: ({ megapixels }) =>
    `손상되지 않은 ${megapixels}메가픽셀 이하의 JPEG, PNG, WebP 사진을 선택해 주세요.`,
  'withholdingNeedsWon.currency': ({ name }) =>
    `${name} 님의 프리랜서 원천징수는 원화에서만 쓸 수 있습니다. 원천징수 방식을 먼저 바꿔 주세요.`,
};
