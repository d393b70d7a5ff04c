import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
/** In a shorter window, a fixed footer and the keyboard would leave no room for the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 480;

interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays visible below the scrolling content, or scrolls with it on a phone in landscape. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. The backdrop, a downward drag and Android's back button
 * close it. It disappears without animation, so that iOS can present the next modal at once.
 *
 * Do not unmount it while a share sheet or picker may be on top of it: iOS would dismiss only that
 * one, and leave this modal empty, blocking all touches.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFooterFixed = useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => settleSheet(offset), [offset]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease(_, { dy }) {
          settleSheet(offset);
          if (dy > DISMISS_DISTANCE) onClose();
        },
      }),
    [offset, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: palette.card, paddingBottom: insets.bottom + SPACING.lg },
            { transform: [{ translateY: offset }] },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.dragArea} {...dragResponder.panHandlers}>
              <Text role="heading" variant="sheetTitle">
                {title}
              </Text>
            </View>
            <IconButton label="Close" icon={X} variant="quiet" onPress={onClose} />
            <View style={[styles.grabber, { backgroundColor: palette.fill }]} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            style={styles.scrollView}
          >
            {children}
            {footer && !isFooterFixed && <View style={styles.footer}>{footer}</View>}
          </ScrollView>
          {footer && isFooterFixed && (
            <View style={[styles.footer, styles.fixedFooter]}>{footer}</View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function settleSheet(offset: Animated.Value): void {
  // The native driver would leave touch targets at their pre-animation position on Android.
  Animated.spring(offset, { toValue: 0, speed: 20, bounciness: 0, useNativeDriver: false }).start();
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000080' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: SPACING.sm },
  dragArea: { flex: 1, paddingLeft: 20, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  grabber: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    marginLeft: -19,
    width: 38,
    height: 5,
    borderRadius: RADIUS.full,
    pointerEvents: 'none',
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: 20, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm },
  fixedFooter: { paddingHorizontal: 20, paddingTop: SPACING.lg },
});
