import { zodResolver } from '@hookform/resolvers/zod';
import { deckNameSchema, MAX_DECK_NAME_LENGTH } from '@wordwren/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, DoubleTapGuard, FormField } from '@/components/ui';
import { useText } from '@/hooks/use-text';

const resolver = zodResolver(z.object({ name: deckNameSchema }));

type Props = {
  name?: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
  onCancel: () => void;
};

export function DeckNameForm({ name = '', submitLabel, onSubmit, onCancel }: Props) {
  const { common, decks } = useText();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name } });
  const [tapCount, setTapCount] = useState(0);

  function submit() {
    setTapCount(tapCount + 1);
    void handleSubmit((values) => onSubmit(values.name))();
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={decks.nameLabel}
        invalidMessage={decks.nameInvalid(MAX_DECK_NAME_LENGTH)}
        autoFocus={name === ''}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <DoubleTapGuard after={tapCount}>
        <Button label={submitLabel} onPress={submit} />
      </DoubleTapGuard>
      <Button tone="plain" label={common.cancel} onPress={onCancel} />
    </>
  );
}
