import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderPart } from '../testing/renderPart';
import { BarChart } from './BarChart';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const labels = () => screen.queryAllByText(/^\w{3}$/, { includeHiddenElements: true });

test.each([
  { fontScale: 1, sequence: true, shown: MONTHS },
  { fontScale: 2, sequence: true, shown: ['Feb', 'Apr', 'Jun', 'Aug', 'Oct', 'Dec'] },
  { fontScale: 2, sequence: false, shown: MONTHS },
])('no label is cut short at text size $fontScale (sequence: $sequence)', (given) => {
  const { fontScale, sequence, shown } = given;
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const bars = MONTHS.map((label) => ({ label, value: 1, selected: label === 'Aug' }));
  renderPart(<BarChart label="Year" sequence={sequence} bars={bars} />);
  fireEvent(labels()[0], 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(labels().map(({ props }) => props.children)).toEqual(shown);
  expect(labels().filter(({ props }) => props.numberOfLines)).toEqual([]);
});
