import type { messages as en } from '../en/messages';
import { dayRange, monthName } from './phrases';

export const messages: typeof en = {
  entryTitles: {
    sessionCancelled: ({ name }) => `${name} 취소 안내`,
    sessionMoved: ({ name }) => `${name} 시간 변경 안내`,
    sessionChanged: ({ name }) => `${name} 변경 안내`,
    bookingCancelled: ({ name }) => `${name} 예약 취소 안내`,
    seatGiven: ({ name }) => `${name} 예약 확정 안내`,
    seatFree: ({ name }) => `${name} 빈자리 안내`,
    bookingMoved: ({ name }) => `${name} 예약 변경 안내`,
    classGiven: ({ name }) => `${name} 배정 안내`,
    classTaken: ({ name }) => `${name} 배정 해제 안내`,
    receipt: ({ name }) => `${name} 영수증`,
  },
  news: {
    facilityWaits: () => ({ title: '새 센터 승인 대기', text: '설정 › 서버 관리에서 확인해 주세요.' }),
    reported: () => ({ title: '새 신고 접수', text: '설정 › 서버 관리에서 처리해 주세요.' }),
    closed: (days, formats) => ({
      title: `${dayRange(days, formats)} 휴관 안내`,
      text: days.extendsPasses
        ? '휴관 중에는 예약할 수 없으며, 기존 예약은 취소하고 횟수를 돌려드립니다. 수강권은 이용하지 못한 일수만큼 연장됩니다.'
        : '휴관 중에는 예약할 수 없으며, 기존 예약은 취소하고 횟수를 돌려드립니다.',
    }),
    reopened: (days, formats) => ({
      title: `${dayRange(days, formats)} 정상 운영 안내`,
      text: days.extendsPasses
        ? '휴관으로 취소된 예약은 복구되지 않으니 다시 예약해 주세요. 해당 기간의 수강권 연장은 취소됩니다.'
        : '휴관으로 취소된 예약은 복구되지 않으니 다시 예약해 주세요.',
    }),
    paymentInDoubt: ({ reference }) => ({
      title: '결과를 확인하지 못한 결제',
      text: `센터에 이 결제를 처리할 운영자가 없습니다. 결제 대행사에서 조회해 주세요. 참조 번호는 ${reference}입니다.`,
    }),
    reply: () => ({ title: '문의 답변 도착', text: '앱에서 답변을 확인해 주세요.' }),
    statementLocked: ({ month }) => ({
      title: `${monthName(month)} 정산서 안내`,
      text: '정산이 마감되었습니다. 앱에서 정산서를 확인해 주세요.',
    }),
  },
  severalTitle: ({ title, more }) => `${title} 외 ${more}건`,
  subject: ({ facilityName, title }) => `[${facilityName}] ${title}`,
  text: ({ facilityName, title, lines }) => `[${facilityName}] ${title}\n${lines.join(' ')}`,
  mail: ({ facilityName, lines, appUrl, stopUrl }) =>
    [
      lines.join('\n'),
      facilityName,
      `앱 열기: ${appUrl}`,
      `발신 전용 메일입니다. 수신 거부: ${stopUrl}`,
    ].join('\n\n'),
  stopPage: {
    server: 'Facility Booking',
    on: ({ name }) => ({
      title: `${name}의 메시지를 받고 있습니다`,
      text: '수업 취소와 변경, 영수증, 문의 답변을 알려 드립니다.',
      button: '수신 거부',
    }),
    off: ({ name }) => ({
      title: `${name}의 메시지를 받지 않습니다`,
      text: '수업이 취소되어도 메시지를 보내지 않습니다. 앱에서는 계속 볼 수 있고, 로그인 인증번호도 계속 발송됩니다.',
      button: '다시 받기',
    }),
    badLink: '사용할 수 없는 링크입니다',
    badLinkHint: '이메일에 있는 링크 전체를 열거나, 앱의 설정에서 메시지를 꺼 주세요.',
  },
  leftOut: ({ count }) => `그 밖에 ${count}건이 더 있습니다.`,
};
