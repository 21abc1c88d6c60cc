import { MAX_FRONT_LENGTH, scriptOf, type CardText } from '@wordwren/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, ConfirmSheet, FormField, Screen, TitleBar } from '@/components/ui';
import type { CardForm } from '@/hooks/card-editor/use-card-form';
import type { LeaveGuard } from '@/hooks/card-editor/use-leave-guard';
import { useText } from '@/hooks/use-text';

type Props = {
  title: string;
  form: CardForm;
  guard: LeaveGuard;
  onSave: (text: CardText) => void;
  backHint?: string;
  /** Stands above the fields. */
  children?: ReactNode;
};

export function CardEditor({ title, form, guard, onSave, backHint, children }: Props) {
  const { common, cardEditor: text } = useText();
  const { control, handleSubmit } = form;
  const [frontLang, backLang, lang] = useWatch({
    control,
    name: ['frontLang', 'backLang', 'lang'],
  });
  const knownLang = lang === frontLang ? backLang : frontLang;
  const side = { control, multiline: true, invalidMessage: text.sideInvalid(MAX_FRONT_LENGTH) };
  const extra = { control, invalidMessage: text.tooLong };

  return (
    <Screen
      header={<TitleBar title={title} exit="back" />}
      footer={<Button label={common.save} onPress={() => void handleSubmit(onSave)()} />}
    >
      {children}
      <FormField {...side} name="front" label={text.front} lang={frontLang} />
      <FormField {...side} name="back" label={text.back} lang={backLang} hint={backHint} />
      {scriptOf(lang) !== 'Latn' && <FormField {...extra} name="reading" label={text.reading} />}
      <FormField {...extra} multiline name="exampleSource" label={text.example} lang={lang} />
      <FormField
        {...extra}
        multiline
        name="exampleTarget"
        label={text.exampleMeaning}
        lang={knownLang}
      />
      {guard.isAsking && (
        <ConfirmSheet
          title={text.unsaved}
          message={text.discardQuestion}
          confirmLabel={text.discard}
          onConfirm={guard.leave}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}
