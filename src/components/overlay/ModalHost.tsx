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
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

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

/** Renders `children` in the nearest `ModalHost`. Android's Back calls `onDismiss`. */
export function Modal({
  onDismiss,
  children,
}: PropsWithChildren<{ onDismiss(): void }>): ReactNode {
  const setModalCount = use(ModalCountContext);
  useBackButton(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [setModalCount]);
  return <Portal>{children}</Portal>;
}
