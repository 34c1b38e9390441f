import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { type FrameProps, PageFrame, PageTop, useScrolling } from './PageFrame';
import { styles } from './PageFrame.styles';

interface Props<Data> extends FrameProps<Data> {
  /** A function is called once the reading has data. */
  children: ReactNode | ((data: Data) => ReactNode);
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** One scrolling column of cards. */
export function Page<Data>({ children, scrollRef, ...frame }: Props<Data>) {
  const data = frame.reading?.data;
  return (
    <PageFrame {...frame}>
      <ScrollView ref={scrollRef} {...useScrolling(frame)}>
        <View style={styles.stack}>
          <PageTop {...frame} />
          {typeof children === 'function' ? data !== undefined && children(data) : children}
        </View>
      </ScrollView>
    </PageFrame>
  );
}
