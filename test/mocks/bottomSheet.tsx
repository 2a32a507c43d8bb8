import { useImperativeHandle, useRef, useState } from 'react';

/** Unlike the library's mock, renders its content only between `present` and `dismiss`. */
function BottomSheetModal({ ref, children, onChange, onDismiss }) {
  const [isVisible, setIsVisible] = useState(false);
  const isPresented = useRef(false);

  useImperativeHandle(ref, () => {
    function present() {
      isPresented.current = true;
      setIsVisible(true);
      onChange?.(0);
    }
    function dismiss() {
      if (!isPresented.current) return;
      isPresented.current = false;
      setIsVisible(false);
      onChange?.(-1);
      onDismiss?.();
    }
    return { present, dismiss, close: dismiss, expand: jest.fn(), snapToIndex: jest.fn() };
  });

  return isVisible ? children : null;
}

module.exports = { __esModule: true, ...require('@gorhom/bottom-sheet/mock'), BottomSheetModal };
