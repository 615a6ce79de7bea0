import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { corner, fonts, PAPER_VARIANTS, space, useTheme } from '../theme';
import { Gradient } from './Gradient';
import { Inline } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Figure {
  label: string;
  value: string | number;
  onPress?: () => unknown;
}

interface SummaryCardProps {
  title: string;
  /** One or two. */
  figures: Figure[];
  /** A line at the bottom, such as the change from last month. */
  note?: string;
  /** At the top right, usually a pill. */
  aside?: ReactNode;
  /** Text in here takes `color="onFill"`. */
  children?: ReactNode;
}

const PADDING = 20;
const MOST_FONT_SCALE = 1.2;
/** A card in a column of a wide window is no wider than on a phone of this width. */
const PHONE_WIDTH = 390;
/** The width of a digit, as a share of the font size. */
const DIGIT_WIDTH = 0.67;

/** Long amounts are set smaller, so that each stays on one line. */
function useFigureSize(figures: Figure[]): number {
  const { width, fontScale } = useWindowDimensions();
  const margins = 2 * PADDING + 2 * space.lg * figures.length;
  const room = (Math.min(width, PHONE_WIDTH) - margins) / figures.length;
  const longest = Math.max(...figures.map(({ value }) => String(value).length));
  const fitting = room / (longest * DIGIT_WIDTH * Math.min(fontScale, MOST_FONT_SCALE));
  return Math.min(fonts[PAPER_VARIANTS.figure].fontSize, Math.floor(fitting));
}

export function SummaryCard({ title, figures, note, aside, children }: SummaryCardProps): ReactNode {
  const { gradients } = useTheme();
  const fontSize = useFigureSize(figures);
  return (
    <View style={[styles.card, { backgroundColor: gradients.summary[0] }]}>
      <Gradient kind="summary" radius={corner.card} />
      <Inline spread>
        <Text color="onFill" style={styles.title}>
          {title}
        </Text>
        {aside}
      </Inline>
      <Inline gap="lg" top>
        {figures.map(({ label, value, onPress }, index) => {
          const Box = onPress ? Tappable : View;
          return (
            <Fragment key={label}>
              {index > 0 && <View style={styles.rule} />}
              <Box style={styles.figure} {...(onPress && { onPress })}>
                <Text
                  variant="figure"
                  color="onFill"
                  maxFontSizeMultiplier={MOST_FONT_SCALE}
                  style={{ fontSize, lineHeight: fontSize * 1.3 }}
                >
                  {value}
                </Text>
                <Text variant="label" color="onFill">
                  {label}
                </Text>
              </Box>
            </Fragment>
          );
        })}
      </Inline>
      {!!note && (
        <Text variant="small" color="onFill">
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, padding: PADDING, gap: space.md },
  title: { flexShrink: 1 },
  figure: { flex: 1 },
  rule: { width: 1, alignSelf: 'stretch', backgroundColor: 'rgba(255, 255, 255, 0.25)' },
});
