import type { discover as en } from '../en/discover';
import type { Korean } from './twin';

export const discover: Korean<typeof en> = {
  title: '둘러보기',
  show: '보기',
  facilities: '센터',
  instructors: '강사',
  sport: '종목',
  allSports: '모든 종목',
  search: { facilities: '이름 또는 지역으로 검색', instructors: '센터 또는 지역으로 검색' },
  showMap: '지도 보기',
  showList: '목록 보기',
  listInstead: '{{why}} 대신 목록을 표시합니다.',
  nearestFirst: '가까운 순',
  nearestFirstRoughly: '대략적인 위치에서 가까운 순',
  distance: '{{amount}}{{unit}}',
  roughDistance: '약 {{amount}}{{unit}}',
  ticketFrom: '1회권 {{price}}부터',
  empty: {
    facilities: {
      sport: '이 종목의 센터가 없습니다',
      area: '검색 결과에 맞는 센터가 없습니다',
      none: '아직 센터가 없습니다',
    },
    instructors: {
      sport: '이 종목의 강사가 없습니다',
      area: '검색 결과에 맞는 강사가 없습니다',
      none: '아직 강사가 없습니다',
    },
  },
  emptyHint: {
    sport: '다른 종목을 선택하거나 모든 종목을 살펴보세요.',
    area: '“{{area}}” 검색 결과가 없습니다. 철자를 확인하거나 시/구처럼 더 넓은 지역으로 검색해 주세요.',
    none: '센터가 등록되면 여기에 표시됩니다.',
  },
  widen: { sport: '모든 종목 보기', area: '모든 지역 보기' },
};
