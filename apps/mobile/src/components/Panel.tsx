import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, size, space, useTheme, type IconName } from '../theme';
import { Icon, IconTile } from './Icon';
import { Rule } from './layout';
import { isAmount } from './Money';
import { AttentionDot } from './Pill';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A group of `PanelRow`s or `Fact`s with rules between them or, when `padded`, of anything else. */
export function Panel({ children, padded }: { children: ReactNode; padded?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.card, borderColor: colors.border },
        padded && styles.padded,
      ]}
    >
      {padded
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Rule />}
              {child}
            </Fragment>
          ))}
    </View>
  );
}

interface PanelRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Text, or something like `<Money>` or `<Pill>`. A control goes here only if the row has no `onPress`. */
  value?: ReactNode;
  dot?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => unknown;
}

export function PanelRow({
  label,
  detail,
  icon,
  value,
  dot,
  danger,
  disabled,
  onPress,
}: PanelRowProps): ReactNode {
  const { t } = useTranslation();
  const content = (
    <>
      {icon && (
        <View>
          <IconTile name={icon} tone={danger ? 'danger' : 'accent'} size={32} />
          {dot && <AttentionDot />}
        </View>
      )}
      <RowLabel label={label} detail={detail} danger={danger} />
      {typeof value === 'string' ? (
        <Text color="muted" align="right" style={!isAmount(value) && styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
      {onPress && <Icon name="chevronRight" size={16} />}
    </>
  );
  return onPress ? (
    <Tappable
      aria-label={dot ? t('common.needsAttention', { name: label }) : undefined}
      disabled={disabled}
      onPress={() => void onPress()}
      style={styles.row}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A label and its value. `strong` marks a total. */
export function Fact({
  label,
  value,
  strong,
}: {
  label: string;
  value: ReactNode;
  strong?: boolean;
}): ReactNode {
  return (
    <View style={[styles.row, styles.fact]}>
      <Text
        variant={strong ? 'subheading' : 'body'}
        color={strong ? 'text' : 'muted'}
        style={styles.factLabel}
      >
        {label}
      </Text>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text variant={strong ? 'subheading' : 'body'} align="right" style={styles.factValue}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: corner.panel, borderWidth: StyleSheet.hairlineWidth, paddingHorizontal: space.lg },
  padded: { paddingVertical: space.lg, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56, paddingVertical: 10 },
  value: { maxWidth: '50%' },
  // A value that does not fit beside its label takes the next line, and breaks only if that is too short too.
  fact: {
    minHeight: size.touch,
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
  },
  factLabel: { flexShrink: 1, maxWidth: '65%' },
  factValue: { flexGrow: 1, maxWidth: '100%' },
});
