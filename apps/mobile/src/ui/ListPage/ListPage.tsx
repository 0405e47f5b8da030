import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePageContentStyle, useRefreshControl } from '../Page';
import { useStyles } from './ListPage.styles';

interface IListPageProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** The spinner shows until the promise settles. */
  onRefresh: () => Promise<unknown>;
}

/** By default FlashList keeps its first row in place, which would hide rows added above it. */
const STAY_AT_TOP = { disabled: true };
/** FlashList's default on a phone. In a browser it would draw twice as far off screen. */
const DRAW_DISTANCE = 250;

/** A `Page` for a list of any length. */
export function ListPage<Item>({ onRefresh, testID, ...list }: IListPageProps<Item>): ReactElement {
  return (
    <View role="main" testID={testID} style={useStyles().page}>
      <FlashList
        testID={testID && `${testID}-list`}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={usePageContentStyle()}
        refreshControl={useRefreshControl(onRefresh)}
        tabIndex={0}
        {...list}
      />
    </View>
  );
}
