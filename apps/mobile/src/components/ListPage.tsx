import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useOnline } from '../api/connection';
import type { Paging } from '../hooks/usePagedReading';
import type { Reading } from '../hooks/useReading';
import { useOnScreen } from '../navigation/context';
import { ActionButton } from './Buttons';
import { styles } from './ListPage.styles';
import { type FrameProps, PageFrame, PageTop, useScrolling } from './PageFrame';
import { styles as frameStyles } from './PageFrame.styles';
import { GroupHeading } from './Rows';

interface Props<Data, Item> extends FrameProps<Data> {
  reading?: Reading<Data> & Partial<Paging>;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Neighbours with the same heading share one card under it. */
  headingOf?: (item: Item) => string;
  /** Cards above the list, once the reading has data. */
  summary?: (data: Data) => ReactNode;
  empty: ReactNode;
  /** After the last row. */
  ending?: ReactNode;
}

/** A page whose rows are drawn as they come into view, and fetched a page at a time. */
export function ListPage<Data, Item>(props: Props<Data, Item>) {
  const { items, keyOf, renderItem, headingOf, summary, empty, ending, ...frame } = props;
  const { t } = useTranslation();
  const { reading } = frame;
  const online = useOnline();
  const onScreen = useOnScreen();
  const ready = !reading || reading.data !== undefined;
  const loadMore = () => reading?.loadMore?.();
  const loadsByItself = reading?.hasMore && online && onScreen && !reading.error;

  const drawRow = ({ item, index }: { item: Item; index: number }) => {
    const heading = headingOf?.(item);
    const sharesCard = (other?: Item) => other !== undefined && headingOf?.(other) === heading;
    const opens = !sharesCard(items[index - 1]);
    const closes = !sharesCard(items[index + 1]);
    return (
      <View style={opens && styles.group}>
        {opens && heading !== undefined && <GroupHeading title={heading} />}
        <View style={[styles.row, opens && styles.firstRow, closes && styles.lastRow]}>
          {renderItem(item)}
        </View>
      </View>
    );
  };

  return (
    <PageFrame {...frame}>
      <FlatList
        {...useScrolling(frame)}
        data={items}
        keyExtractor={keyOf}
        renderItem={drawRow}
        initialNumToRender={8}
        // Three screens each way. The default of ten keeps over 200 rows mounted.
        windowSize={7}
        onEndReachedThreshold={1}
        onEndReached={loadsByItself ? loadMore : undefined}
        ListHeaderComponent={
          <View style={frameStyles.stack}>
            <PageTop {...frame} />
            {reading?.data !== undefined && summary?.(reading.data)}
            {ready && items.length === 0 && empty}
          </View>
        }
        ListFooterComponent={
          <View style={styles.ending}>
            {reading?.hasMore ? (
              <ActionButton
                kind="outlined"
                label={t('loadMore')}
                busy={reading.loadingMore}
                onPress={loadMore}
              />
            ) : (
              ready && ending
            )}
          </View>
        }
      />
    </PageFrame>
  );
}
