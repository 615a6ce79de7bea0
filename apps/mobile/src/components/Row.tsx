import type { ClassColour } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts, type FactList } from '../locales/format';
import { corner, space, useTheme } from '../theme';
import { Icon } from './Icon';
import { Stack } from './layout';
import { isAmount } from './Money';
import { Pill, type PillProps } from './Pill';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RowProps {
  title: string;
  /** Joined by " · "; blanks are left out. */
  facts?: FactList;
  /** The left edge. */
  colour?: ClassColour;
  /** An avatar, icon tile or picture. */
  leading?: ReactNode;
  /** An amount or other text at the right, above the pill. */
  value?: ReactNode;
  pill?: PillProps;
  /** A button at the right, which is pressed apart from the row. */
  action?: ReactNode;
  /** More lines under the facts. */
  children?: ReactNode;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => unknown;
}

/** The card that lists are made of. */
export function Row(props: RowProps): ReactNode {
  const { title, facts, colour, leading, value, pill, action, children, selected, disabled, onPress } = props;
  const { colors, tones, classColours } = useTheme();
  const factLine = facts && joinFacts(facts);
  const content = (
    <>
      {colour && <View style={[styles.edge, { backgroundColor: classColours[colour] }]} />}
      {leading}
      <Stack gap="none" grow style={styles.lines}>
        <Text variant="subheading">{title}</Text>
        {!!factLine && (
          <Text variant="small" color="muted">
            {factLine}
          </Text>
        )}
        {children}
      </Stack>
      {(value !== undefined || pill) && (
        <Stack gap="xs" style={[styles.end, !isAmount(value) && styles.half]}>
          {typeof value === 'string' ? <Text variant="subheading">{value}</Text> : value}
          {pill && <Pill {...pill} />}
        </Stack>
      )}
      {onPress && value === undefined && !pill && !action && <Icon name="chevronRight" size={16} />}
    </>
  );
  return (
    <View
      style={[
        styles.card,
        selected
          ? { backgroundColor: tones.accent.ground, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {onPress ? (
        <Tappable
          aria-current={selected}
          disabled={disabled}
          onPress={() => void onPress()}
          style={styles.body}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.row,
    borderWidth: StyleSheet.hairlineWidth,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: corner.row,
  },
  edge: { width: 4, alignSelf: 'stretch', borderRadius: 2, marginLeft: -space.xs },
  lines: { gap: 2 },
  end: { alignItems: 'flex-end' },
  half: { maxWidth: '50%' },
  action: { paddingRight: space.md },
});
