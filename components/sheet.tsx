import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRegisterSheet } from '@/components/sheetHost';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { colors } from '@/lib/colors';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/lib/layout';

const MAX_HEIGHT_RATIO = 0.85;

function Backdrop(backdropProps: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

/** The library's default handle carries an untranslated accessibility label. */
function Handle() {
  return <View className="my-2.5 h-1 w-9 self-center rounded-full bg-textMuted/50" />;
}

/** Renders in the portal, so it gets the window's insets: above the mini player, a screen's are 0. */
function SheetBody({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingTop: 8,
        paddingBottom: insets.bottom + GUTTER,
      }}>
      {children}
    </BottomSheetScrollView>
  );
}

/** A bottom sheet sized to its content. A drag, the backdrop or the back button calls `onClose`. */
export default function Sheet({
  isOpen,
  onClose,
  label,
  children,
}: {
  isOpen: boolean;
  onClose: () => void;
  label: string;
  children: ReactNode;
}) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  useHardwareBack(isOpen, onClose);
  useRegisterSheet(isOpen);

  // A link or a notification can open another screen, which the sheet would otherwise cover.
  useEffect(() => {
    if (isOpen && !isScreenFocused) onClose();
  }, [isOpen, isScreenFocused, onClose]);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss() {
    // After `isOpen` turned false, the owner may already have opened another sheet.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={{
        marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2),
        backgroundColor: colors.chrome,
        borderTopStartRadius: 24,
        borderTopEndRadius: 24,
      }}>
      <SheetBody>
        <View role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </SheetBody>
    </BottomSheetModal>
  );
}
