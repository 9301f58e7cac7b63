import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

/** The library's own mock always renders the content. This one does only while presented. */
export function BottomSheetModal({
  ref,
  children,
}: {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
