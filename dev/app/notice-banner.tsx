import type { NoticeMessage, NoticeSubject } from '@wordwren/core';
import Constants from 'expo-constants';
import { useEffect, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { IconTile, ListRow, RoundButton } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/tokens';

const SHOWN_FOR_MS = 8000;

type Banner = { message: NoticeMessage | null; onTap: ((subject: NoticeSubject) => void) | null };

export const useBanner = create<Banner>(() => ({ message: null, onTap: null }));

const dismiss = () => useBanner.setState({ message: null });

/** Shows notices over the app, where a phone's system would. */
export function withNoticeBanner(App: ComponentType): ComponentType {
  return function AppWithNoticeBanner() {
    return (
      <>
        <App />
        <NoticeBanner />
      </>
    );
  };
}

function NoticeBanner() {
  const { message, onTap } = useBanner();

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(dismiss, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View role="status" aria-label="Notification" style={styles.banner}>
      <ListRow
        leading={<IconTile icon="notifications" colour="wash" />}
        title={message.title}
        subtitle={message.body}
        actions={<RoundButton bare icon="close" label="Dismiss" onPress={dismiss} />}
        onPress={() => {
          dismiss();
          onTap?.(message.subject);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: Constants.statusBarHeight + SPACE.sm,
    left: 0,
    right: 0,
    marginHorizontal: 'auto',
    paddingHorizontal: SPACE.sm,
    maxWidth: SIZE.column,
  },
});
