import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, useTheme } from '../theme';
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

/** Long amounts are set smaller, so that they stay on one line of a small phone. */
function figureSize(figures: Figure[]): number {
  const longest = Math.max(...figures.map(({ value }) => String(value).length));
  return Math.max(15, Math.min(34, Math.floor(420 / figures.length / longest)));
}

export function SummaryCard({ title, figures, note, aside, children }: SummaryCardProps): ReactNode {
  const { gradients } = useTheme();
  const fontSize = figureSize(figures);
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
                  maxFontSizeMultiplier={1.2}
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
  card: { borderRadius: corner.card, padding: 20, gap: space.md },
  title: { flexShrink: 1 },
  figure: { flex: 1 },
  rule: { width: 1, alignSelf: 'stretch', backgroundColor: 'rgba(255, 255, 255, 0.25)' },
});
