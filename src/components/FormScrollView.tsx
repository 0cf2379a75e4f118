import {
  createContext,
  useImperativeHandle,
  useRef,
  type Ref,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

// Leaves room for the field's error and help lines.
const FIELD_MARGIN = 48;

/** A text field stores itself here while it has the focus. */
export const FocusedFieldContext =
  createContext<RefObject<HostInstance | null> | null>(null);

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle'
> {
  ref?: Ref<ScrollViewInstance | null>;
}

/** A scroll view that keeps the focused field visible when the keyboard shrinks it, which iOS does not do. */
export function FormScrollView({
  ref,
  contentContainerStyle,
  children,
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<HostInstance>(null);
  const focusedField = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle<ScrollViewInstance | null, ScrollViewInstance | null>(
    ref,
    () => scrollRef.current,
  );

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent) {
    const viewportHeight = nativeEvent.layout.height;
    if (contentRef.current) {
      focusedField.current?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const minOffset = Math.min(
            top,
            top + height + FIELD_MARGIN - viewportHeight,
          );
          if (scrollOffset.current < minOffset) {
            scrollRef.current?.scrollTo({ y: minOffset });
          }
        },
      );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <FocusedFieldContext value={focusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
