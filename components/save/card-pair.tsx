import type { CardText } from '@wordwren/core';

import { AppText, Icon, Row } from '@/components/ui';

type Props = { text: CardText };

export function CardPair({ text }: Props) {
  return (
    <Row wrap gap="sm">
      <AppText variant="title" lang={text.frontLang} numberOfLines={2}>
        {text.front}
      </AppText>
      <Icon name="arrow-forward" size={18} />
      <AppText variant="title" lang={text.backLang} numberOfLines={2}>
        {text.back}
      </AppText>
    </Row>
  );
}
