import {
  type ComponentRef,
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../../theme';

type Field = ComponentRef<typeof View>;

/** A new function after each attempt to save. The first field to call it is scrolled to. */
export const FaultContext = createContext<((field: Field) => void) | null>(null);

/** The form's half. Its field goes to the top, where neither footer nor keyboard hides the error. */
export function useFaultScrolling(attempts: number) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const showFault = useMemo(() => {
    let shown = attempts === 0;
    return (field: Field) => {
      const content = scrollRef.current?.getInnerViewRef();
      if (content && !shown) {
        shown = true;
        field.measureLayout(content, (_, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - space.md), animated: false }),
        );
      }
    };
  }, [attempts]);
  return { scrollRef, showFault };
}

/** The field's half. It reacts to saving only, so that the page never jumps under a typist. */
export function useFaultInView(atFault: boolean) {
  const ref = useRef<Field>(null);
  const showFault = useContext(FaultContext);
  const report = useEffectEvent(() => atFault && ref.current && showFault?.(ref.current));
  useEffect(() => void report(), [showFault]);
  return ref;
}
