import { Screen, TitleBar } from '@/components/ui';

export function ConversationScreen() {
  return <Screen header={<TitleBar title="Conversation" exit="back" />}>{null}</Screen>;
}
