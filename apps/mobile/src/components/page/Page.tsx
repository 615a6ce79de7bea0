import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useIsWide, useTheme } from '../../theme';
import { AddButton, type AddAction } from '../Button';
import { FieldScroller, OnKeyboard } from '../keyboard';
import { Stack } from '../layout';
import { PlacementContext } from './frame';
import { PageHeader, type HeaderProps } from './PageHeader';

export interface FrameProps extends HeaderProps {
  /** Pinned under the header: a search box, filters, a period switch. */
  toolbar?: ReactNode;
  /** Pinned at the bottom: the main action or a total. */
  footer?: ReactNode;
  /** The floating add button. */
  add?: AddAction;
  /** Up to 1200 wide, in place of a reading column of 720. */
  wide?: boolean;
}

const ADD_BUTTON_ROOM = 72;

/** Names the browser's tab and its history entry. */
function useDocumentTitle(title: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (title && Platform.OS === 'web') navigation?.setOptions({ title });
  }, [navigation, title]);
}

/** Everything around a page's body. The body is given the style that centres it and clears what floats. */
export function PageFrame(
  props: FrameProps & { children: (content: StyleProp<ViewStyle>) => ReactNode },
): ReactNode {
  const { toolbar, footer, add, wide, children, ...header } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { onBack, tabBarRoom, inPane } = useContext(PlacementContext);
  const isWide = useIsWide();
  useDocumentTitle(inPane ? undefined : header.title);
  const column = [styles.column, { maxWidth: wide ? size.wideColumn : size.column }];
  const bottomEdge = tabBarRoom ?? insets.bottom;
  const bodyEdge = (footer ? 0 : bottomEdge) + space.lg;
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role={inPane ? undefined : 'main'} style={[styles.fill, { backgroundColor: colors.page }, edges]}>
      <View style={column}>
        <PageHeader {...header} onBack={onBack} large={!onBack && !inPane} />
        {toolbar && (
          <Stack gap="sm" style={styles.toolbar}>
            {toolbar}
          </Stack>
        )}
      </View>
      <View style={styles.fill}>
        {children([column, styles.content, { paddingBottom: bodyEdge + (add ? ADD_BUTTON_ROOM : space.sm) }])}
        {add && (
          <View style={[styles.addShelf, { bottom: bodyEdge }]}>
            <View style={[column, styles.addColumn]}>
              <AddButton {...add} />
            </View>
          </View>
        )}
      </View>
      {footer && (
        <OnKeyboard style={[styles.footer, { backgroundColor: colors.page, borderColor: colors.border }]}>
          <View style={[column, styles.footerContent, { paddingBottom: bottomEdge + space.md }]}>
            <Stack gap="sm" style={wide && isWide && styles.wideFooter}>
              {footer}
            </Stack>
          </View>
        </OnKeyboard>
      )}
    </View>
  );
}

export interface PageProps extends FrameProps {
  children?: ReactNode;
  /** Off for a body that fills the page, such as a map. */
  scroll?: boolean;
}

/** A screen. Its children are stacked 16 apart and scroll. */
export function Page({ children, scroll = true, ...frame }: PageProps): ReactNode {
  return (
    <PageFrame {...frame}>
      {(content) =>
        scroll ? (
          <FieldScroller
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[content, styles.spaced]}
          >
            {children}
          </FieldScroller>
        ) : (
          <View style={[content, styles.spaced, styles.fill]}>{children}</View>
        )
      }
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  spaced: { gap: space.lg },
  addShelf: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  addColumn: { alignItems: 'flex-end', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  wideFooter: { width: '50%', alignSelf: 'flex-end', paddingLeft: space.md },
  footerContent: { paddingHorizontal: space.lg, paddingTop: space.md },
});
