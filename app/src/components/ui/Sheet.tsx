import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themed } from '../../lib/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Stack';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      // A phone sends no taps to a view whose opacity is 0.
      opacity={1}
      style={[props.style, { backgroundColor: 'transparent' }]}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

/**
 * A bottom sheet of actions or options, open while it is mounted. Forms get a screen instead.
 * The modal around it gives focus trapping, Escape and Android's back button.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <View style={styles.column}>
          <BottomSheet
            enablePanDownToClose
            // Room for dragging past the top would hang below the window, where a browser scrolls it into view.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            maxDynamicContentSize={height * 0.85}
            backdropComponent={Backdrop}
            backgroundComponent={null}
            handleComponent={null}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView
              contentContainerStyle={[styles.content, { paddingBottom: bottom + space.md }]}
            >
              <Row>
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
    sheet: {
      borderTopStartRadius: radius.lg,
      borderTopEndRadius: radius.lg,
      backgroundColor: colors.surface,
    },
    content: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.sm },
    title: { flex: 1, minWidth: 0 },
  }),
);
