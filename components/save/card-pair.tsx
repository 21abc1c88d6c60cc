import type { CardText } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '@/components/ui';

const MAX_LARGE_LENGTH = 40;

type Props = { text: CardText };

export function CardPair({ text }: Props) {
  const variant = text.front.length + text.back.length <= MAX_LARGE_LENGTH ? 'title' : 'strong';
  return (
    <Row wrap gap="sm">
      <AppText variant={variant} lang={text.frontLang} numberOfLines={2}>
        {text.front}
      </AppText>
      <Row gap="sm" style={styles.back}>
        <Icon name="arrow-forward" size={18} />
        <AppText variant={variant} lang={text.backLang} numberOfLines={2}>
          {text.back}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  back: { maxWidth: '100%' },
});
