import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { Layer } from './Layer';

const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Shows its descendants' sheets and dialogs above them. A native modal would cover Quick Exit and
 * escape both the lock and the iOS app-switcher protection.
 */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <Layer isCovered={modalCount > 0}>{children}</Layer>
      </Portal.Host>
    </ModalCountContext>
  );
}

type ModalProps = PropsWithChildren<{ isOpen?: boolean; onDismiss(): void }>;

/** Renders `children` in the nearest `ModalHost`, off screen unless `isOpen`. */
export function Modal({ isOpen = true, onDismiss, children }: ModalProps): ReactNode {
  const setModalCount = use(ModalCountContext);
  const { height } = useSafeAreaFrame();
  useBackButton(onDismiss, isOpen);
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [isOpen, setModalCount]);
  return (
    <Portal>
      <Layer isCovered={!isOpen}>
        <View style={{ flex: 1, transform: [{ translateY: isOpen ? 0 : height }] }}>
          {children}
        </View>
      </Layer>
    </Portal>
  );
}
