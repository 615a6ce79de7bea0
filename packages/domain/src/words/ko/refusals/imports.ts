import type { imports as en } from '../../en/refusals/imports';
import { grouped } from '../../figures';
import { IMPORT_FIELDS } from '../importFields';

export const imports: typeof en = {
  badFreezes:
    '홀딩 내역은 2027-01-05 ~ 2027-01-12 형식으로, 수강권 기간 안에서 서로 겹치지 않게 적어 주세요.',
  'badPhone.rounded': '스프레드시트에서 반올림된 전화번호입니다. 텍스트 형식으로 다시 입력해 주세요.',
  'badPhone.tooShort': '전화번호가 너무 짧습니다.',
  'balanceMissing.row': '잔여 횟수를 적거나 “무제한”이라고 적어 주세요.',
  countOutOfRange: ({ limit }) => `0 이상 ${grouped(limit)} 이하의 숫자여야 합니다.`,
  countsDisagree: '총 횟수, 사용 횟수, 잔여 횟수가 서로 맞지 않습니다.',
  dateInOtherOrder: '파일의 다른 날짜와 월·일 순서가 다릅니다.',
  garbledText: '읽을 수 없는 글자가 있습니다. 다른 인코딩을 선택하거나 파일을 XLSX로 저장해 주세요.',
  holdHasLapsed: '홀딩 중인데 만료일이 지난 수강권입니다. 새 만료일을 적어 주세요.',
  nameMissing: '이름이 없는 행입니다.',
  negativePrice: '가격은 음수일 수 없습니다.',
  noSessions: '총 횟수는 1회 이상이어야 합니다. 횟수 제한이 없으면 “무제한”이라고 적어 주세요.',
  otherHeadings: ({ row }) =>
    `${row}행에서 시작하는 표는 첫 번째 표와 제목이 다릅니다. 별도의 파일로 가져와 주세요.`,
  passTooLong: '수강권 기간이 10년을 넘습니다. 연도를 확인해 주세요.',
  rowsDisagree: ({ row }) => `같은 사람인데 ${row}행에는 다른 값이 적혀 있습니다.`,
  textTooLong: ({ limit }) => `${grouped(limit)}자를 넘습니다.`,
  tooManyCells: '제목보다 칸이 많은 행입니다. 구분 기호가 든 값은 따옴표로 감싸 주세요.',

  emptyFile: '파일의 제목 행 아래에 내용이 없습니다.',
  fileTooDemanding: '파일을 읽는 데 메모리나 시간이 너무 많이 듭니다. 회원 시트만 CSV로 저장해 주세요.',
  importChanged: '미리 보기를 연 뒤에 내용이 바뀌었습니다. 다시 확인한 뒤 가져와 주세요.',
  'importChanged.currency': '미리 보기 이후에 통화가 바뀌었습니다. 파일을 다시 선택해 주세요.',
  importNotDraft: '이미 가져온 파일입니다.',
  importNotFinished: '가져오기가 아직 끝나지 않았습니다.',
  importUsed: ({ name }) => `${name} 님의 회원 정보나 수강권이 이미 사용되어 가져오기를 되돌릴 수 없습니다.`,
  'invalidInput.fileSize': ({ megabytes }) => `파일은 최대 ${megabytes}MB입니다. 나누어 가져와 주세요.`,
  questionOpen: ({ question }) => `미리 보기에 아직 알맞은 답이 없는 질문이 있습니다: ${question}`,
  tooManyColumns: ({ limit }) => `파일의 열은 최대 ${limit}개입니다.`,
  tooManyNames: ({ field, limit }) =>
    `“${IMPORT_FIELDS[field]}” 열의 값이 ${limit}가지를 넘습니다. 맞는 열인지 확인해 주세요.`,
  tooManyRows: ({ limit }) => `파일은 최대 ${grouped(limit)}행입니다. 나누어 가져와 주세요.`,
  unreadableFile: '읽을 수 있는 CSV나 XLSX 파일이 아닙니다. 스프레드시트에서 열어 XLSX로 저장해 주세요.',
  'unreadableFile.quote': ({ row }) => `${row}행의 따옴표가 닫히지 않아 그 뒤의 행을 구분할 수 없습니다.`,
};
