import { memo, type ReactElement } from 'react';
import { View, type CellRendererProps } from 'react-native';
import { looksTheSame } from '../../lib/chat/timeline';
import type { MessageBubbleProps } from './MessageBubble';

function Cell({ style, onLayout, children }: CellRendererProps<MessageBubbleProps>): ReactElement {
  return (
    <View style={style} onLayout={onLayout}>
      {children}
    </View>
  );
}

/** A new message changes the index of every row. This redraws only the rows whose bubble it changes. */
export const MessageCell = memo(
  Cell,
  ({ item: { item: before, ...old } }, { item: { item: after, ...now } }) =>
    looksTheSame(before, after) &&
    (Object.keys(now) as (keyof typeof now)[]).every((name) => old[name] === now[name]),
);
